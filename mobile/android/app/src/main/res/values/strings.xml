<resources>
    <string name="app_name">BuzzerLog</string>
</resources>
