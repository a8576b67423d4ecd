<resources>
    <string name="app_name">Shinroku</string>
</resources>
