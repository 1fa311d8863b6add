<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is Lucide's "power" (ISC License, Lucide Icons and Contributors). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="60dp"
    android:height="60dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <path
        android:fillColor="@color/surface_elevated"
        android:pathData="M17,0 h18 a17,17 0 0 1 17,17 v18 a17,17 0 0 1 -17,17 h-18 a17,17 0 0 1 -17,-17 v-18 a17,17 0 0 1 17,-17 z" />
    <group
        android:translateX="14"
        android:translateY="14">
        <path
            android:pathData="M12,2 v10 M18.4,6.6 a9,9 0 1 1 -12.77,0.04"
            android:strokeWidth="2"
            android:strokeColor="@color/text_secondary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
