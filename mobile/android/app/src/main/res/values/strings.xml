<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Treadcast</string>
    <string name="shortcut_short_label">My trails</string>
    <string name="shortcut_long_label">Check my watched trails</string>
    <string name="widget_title">Watched trails</string>
    <string name="widget_description">Estimated conditions for the networks you watch.</string>
    <string name="widget_empty_message">Watch a network to see it here.</string>
</resources>
