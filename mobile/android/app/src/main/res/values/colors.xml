<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="surface">#F8F9FA</color>
    <color name="foreground">#111827</color>
    <color name="muted">#565F6B</color>
    <color name="accent">#00716F</color>

    <color name="icon_background">#40E0D0</color>

    <color name="verdict_prime">#0B7A5F</color>
    <color name="verdict_rideable">#4D7C0F</color>
    <color name="verdict_tacky_caution">#A16207</color>
    <color name="verdict_soft">#C2410C</color>
    <color name="verdict_stay_off">#B91C1C</color>
    <color name="verdict_none">#565F6B</color>
</resources>
