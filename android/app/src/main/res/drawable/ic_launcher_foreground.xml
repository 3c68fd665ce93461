<?xml version="1.0" encoding="utf-8"?>
<!-- The mark stays within the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group
        android:translateX="17"
        android:translateY="17">
        <path
            android:pathData="@string/brand_mark_track_path"
            android:strokeColor="#FFEEDC"
            android:strokeWidth="4" />
        <path
            android:pathData="@string/brand_mark_arc_path"
            android:strokeColor="#DD6B0A"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="@string/brand_mark_pause_path"
            android:strokeColor="#26231F"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
