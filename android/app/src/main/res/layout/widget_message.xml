<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:orientation="vertical">

    <ImageView
        android:layout_width="28dp"
        android:layout_height="28dp"
        android:importantForAccessibility="no"
        android:src="@drawable/brand_mark" />

    <TextView
        android:id="@+id/message"
        style="@style/WidgetText.Title"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="bottom"
        android:lineSpacingExtra="2dp"
        android:maxLines="4"
        android:text="@string/widget_no_snapshot" />
</LinearLayout>
