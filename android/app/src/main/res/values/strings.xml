<resources>
    <string name="app_name">Wantwait</string>
</resources>
