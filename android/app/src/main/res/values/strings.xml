<resources>
    <string name="app_name">Maru</string>
</resources>
