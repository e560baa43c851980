<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#9FB5C4</color>
    <color name="screen_background">#111416</color>
    <color name="surface">#1A1D1F</color>
</resources>
