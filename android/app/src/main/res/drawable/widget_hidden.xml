<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is Lucide's "navigation-vertical-off" (ISC License, Lucide Icons and Contributors). -->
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
            android:pathData="M10.26,4.6 l0.81,-1.98 a1,1 0 0 1 1.86,0 l3.25,7.9 M2,2 l20,20 M20,19.97 a1,1 0 0 1 -1.43,0.93 l-5.28,-2.5 a3,3 0 0 0 -2.58,0 l-5.28,2.5 a1,1 0 0 1 -1.36,-1.28 L8.61,8.61"
            android:strokeWidth="2"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
