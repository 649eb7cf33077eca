<resources>
    <string name="app_name">Keelmark</string>
</resources>
