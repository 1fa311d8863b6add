<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group
        android:translateX="-6"
        android:translateY="-6">
        <path
            android:pathData="M9.5,24 a14.5,14.5 0 1 0 29,0 a14.5,14.5 0 1 0 -29,0 z"
            android:strokeWidth="3"
            android:strokeColor="@color/logo_foreground" />
        <path
            android:fillColor="@color/logo_foreground"
            android:pathData="M24,15.5 l6,14.5 l-6,-3.2 l-6,3.2 z"
            android:strokeWidth="1.2"
            android:strokeColor="@color/logo_foreground"
            android:strokeLineJoin="round" />
    </group>
</vector>
