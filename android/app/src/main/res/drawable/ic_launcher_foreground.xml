<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/logo_path" />
    </group>
</vector>
