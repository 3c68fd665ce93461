<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <include layout="@layout/widget_total" />

        <TextView
            android:id="@+id/ready_count"
            style="@style/WidgetText.Badge" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/hold"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical">

        <TextView
            android:id="@+id/hold_title"
            style="@style/WidgetText.Title" />

        <include layout="@layout/widget_countdown" />
    </LinearLayout>
</LinearLayout>
