<resources>
    <string name="app_name">Vanside</string>
</resources>
