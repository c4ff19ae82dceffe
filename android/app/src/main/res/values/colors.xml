<resources>
    <color name="brand">#0B5563</color>
    <color name="action">#0B6B7C</color>
</resources>
