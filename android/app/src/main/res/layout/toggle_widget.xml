<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <!-- adjustViewBounds keeps the button square in a cell that is smaller than the icon. -->
    <ImageButton
        android:id="@+id/widget_button"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:adjustViewBounds="true"
        android:background="@null"
        android:contentDescription="@string/widget_stopped"
        android:foreground="@drawable/widget_ripple"
        android:scaleType="fitCenter"
        android:src="@drawable/widget_stopped" />
</FrameLayout>
