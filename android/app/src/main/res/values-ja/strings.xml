<resources>
    <string name="visit_channel_name">診察の録音と処理</string>
</resources>
