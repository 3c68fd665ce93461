<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingBottom="0dp"
    android:paddingTop="0dp">

    <include layout="@layout/widget_total" />

    <LinearLayout
        android:id="@+id/hold"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="16dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/hold_title"
                style="@style/WidgetText.Title"
                android:layout_width="0dp"
                android:layout_weight="1" />

            <TextView
                android:id="@+id/ready_count"
                style="@style/WidgetText.Badge"
                android:layout_marginStart="4dp" />
        </LinearLayout>

        <include layout="@layout/widget_countdown" />
    </LinearLayout>
</LinearLayout>
