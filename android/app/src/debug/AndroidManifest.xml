<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build loads its JavaScript from Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
