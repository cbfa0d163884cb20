<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="check_watched_trails"
        android:shortcutLongLabel="@string/shortcut_long_label"
        android:shortcutShortLabel="@string/shortcut_short_label">
        <!-- targetPackage accepts no resource or placeholder, and must equal the applicationId. -->
        <intent
            android:action="android.intent.action.VIEW"
            android:data="treadcast://watched/summary"
            android:targetClass="com.treadcast.app.MainActivity"
            android:targetPackage="com.treadcast.app" />
    </shortcut>
</shortcuts>
