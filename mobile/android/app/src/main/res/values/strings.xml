<resources>
    <string name="app_name">Treadcast</string>
</resources>
