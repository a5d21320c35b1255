<resources>
    <string name="app_name">버저로그</string>
</resources>
