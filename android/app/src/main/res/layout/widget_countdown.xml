<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginTop="3dp"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <ProgressBar
        android:id="@+id/hold_progress"
        style="@style/WidgetProgressRing"
        android:layout_width="16dp"
        android:layout_height="16dp"
        android:layout_marginEnd="6dp" />

    <TextView
        android:id="@+id/hold_caption"
        style="@style/WidgetText.Caption" />
</LinearLayout>
