<resources>
    <color name="app_accent">#7A6200</color>
    <color name="app_background">#FFFFFF</color>
    <color name="ic_launcher_background">#000000</color>
</resources>
