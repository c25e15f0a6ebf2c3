<resources>
    <string name="app_name">Menu Board</string>
</resources>
