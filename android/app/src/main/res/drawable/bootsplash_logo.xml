<?xml version="1.0" encoding="utf-8"?>
<!-- Android draws a splash icon at 288 dp, which makes the mark 96 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="32"
        android:translateY="32">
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
    </group>
</vector>
