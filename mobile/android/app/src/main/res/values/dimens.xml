<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_horizontal_padding">16dp</dimen>
    <dimen name="widget_vertical_padding">4dp</dimen>
    <dimen name="widget_row_min_height">44dp</dimen>
</resources>
