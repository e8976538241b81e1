<?xml version="1.0" encoding="utf-8"?>
<!-- Light colors. page and action equal the roles of the same name in src/theme. -->
<resources>
    <color name="page">#FFFFFF</color>
    <color name="action">#08786A</color>
    <color name="ic_launcher_background">#08786A</color>
</resources>
