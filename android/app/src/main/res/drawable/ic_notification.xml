<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="-15" android:translateY="-14">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/logo_path" />
    </group>
</vector>
