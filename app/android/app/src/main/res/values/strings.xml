<resources>
    <string name="app_name">Running Club</string>
</resources>
