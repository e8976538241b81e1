<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher label. All other text is in src/i18n. -->
<resources>
    <string name="app_name" translatable="false">Zilu</string>
</resources>
