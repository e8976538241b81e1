<?xml version="1.0" encoding="utf-8"?>
<!-- Dark colors. page and action equal the roles of the same name in src/theme. -->
<resources>
    <color name="page">#151719</color>
    <color name="action">#45C4B0</color>
</resources>
