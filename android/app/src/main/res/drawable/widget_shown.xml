<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is Lucide's "navigation-vertical" (ISC License, Lucide Icons and Contributors). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="60dp"
    android:height="60dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <path
        android:fillColor="@color/brand"
        android:pathData="M17,0 h18 a17,17 0 0 1 17,17 v18 a17,17 0 0 1 -17,17 h-18 a17,17 0 0 1 -17,-17 v-18 a17,17 0 0 1 17,-17 z" />
    <group
        android:translateX="14"
        android:translateY="14">
        <path
            android:pathData="M5.43,20.9 a1,1 0 0 1 -1.36,-1.28 l7,-17 a1,1 0 0 1 1.85,0 l7,17 a1,1 0 0 1 -1.35,1.28 l-5.28,-2.5 a3,3 0 0 0 -2.58,0 z"
            android:strokeWidth="2"
            android:strokeColor="@color/on_brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
