<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#101214</color>
    <color name="surface">#1A1F23</color>
    <color name="foreground">#F9FAFB</color>
    <color name="muted">#B4BBC4</color>
    <color name="accent">#40E0D0</color>
</resources>
