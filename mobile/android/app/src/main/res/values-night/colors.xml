<resources>
    <color name="app_accent">#FFCC00</color>
    <color name="app_background">#000000</color>
</resources>
