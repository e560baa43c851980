<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#526674</color>
    <color name="screen_background">#F8F9FA</color>
    <color name="surface">#FFFFFF</color>
    <color name="logo_background">#526674</color>
</resources>
