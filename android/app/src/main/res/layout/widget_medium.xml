<?xml version="1.0" encoding="utf-8"?>
<!-- This layout is also the preview in the widget picker, where its sample text appears. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <include layout="@layout/widget_total" />
        </FrameLayout>

        <ImageView
            android:layout_width="24dp"
            android:layout_height="24dp"
            android:importantForAccessibility="no"
            android:src="@drawable/brand_mark" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/hold"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ProgressBar
            android:id="@+id/hold_progress"
            style="@style/WidgetProgressRing"
            android:layout_width="36dp"
            android:layout_height="36dp"
            android:layout_marginEnd="12dp"
            android:progress="93" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/hold_title"
                style="@style/WidgetText.Title"
                android:text="@string/widget_preview_title"
                android:textSize="16sp" />

            <TextView
                android:id="@+id/hold_caption"
                style="@style/WidgetText.Caption"
                android:text="@string/widget_preview_countdown"
                android:textSize="14sp" />
        </LinearLayout>

        <TextView
            android:id="@+id/ready_count"
            style="@style/WidgetText.Badge"
            android:layout_marginStart="8dp"
            android:paddingBottom="6dp"
            android:paddingLeft="12dp"
            android:paddingRight="12dp"
            android:paddingTop="6dp"
            android:text="@string/widget_preview_ready_count"
            android:textSize="13sp" />
    </LinearLayout>
</LinearLayout>
