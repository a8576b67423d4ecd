<resources>
    <string name="app_name" translatable="false">Shinroku</string>
    <string name="visit_channel_name">Visit in progress</string>
</resources>
