<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="32dp"
    android:height="32dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:pathData="@string/brand_mark_track_path"
        android:strokeColor="@color/accent_surface"
        android:strokeWidth="4" />
    <path
        android:pathData="@string/brand_mark_arc_path"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="@string/brand_mark_pause_path"
        android:strokeColor="@color/text_primary"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
</vector>
