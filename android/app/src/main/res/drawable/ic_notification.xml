<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M32,40 H61 a5,5 0 0 1 4.2,2.3 L71,51.5 L77.2,53.6 a4,4 0 0 1 2.8,3.8 V64 a2,2 0 0 1 -2,2 H75 a7,7 0 0 0 -14,0 H47 a7,7 0 0 0 -14,0 H30 a2,2 0 0 1 -2,-2 V44 a4,4 0 0 1 4,-4 Z M56,43.5 H61.7 L66.8,51.5 H56 Z M34.5,66 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0 Z M37.75,66 a2.25,2.25 0 1 0 4.5,0 a2.25,2.25 0 1 0 -4.5,0 Z M62.5,66 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0 Z M65.75,66 a2.25,2.25 0 1 0 4.5,0 a2.25,2.25 0 1 0 -4.5,0 Z" />
    </group>
</vector>
