<resources>
    <string name="app_name">BuzzerLog</string>
    <string name="widget_name">Next game</string>
    <string name="widget_description">Count down to your team’s next game.</string>
</resources>
