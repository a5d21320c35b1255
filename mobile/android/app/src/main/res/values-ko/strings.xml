<resources>
    <string name="app_name">버저로그</string>
    <string name="widget_name">다음 경기</string>
    <string name="widget_description">마이팀의 다음 경기까지 남은 날을 보여 드려요.</string>
</resources>
