<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingBottom="0dp"
    android:paddingTop="0dp">

    <ImageView
        android:layout_width="24dp"
        android:layout_height="24dp"
        android:importantForAccessibility="no"
        android:src="@drawable/brand_mark" />

    <TextView
        android:id="@+id/message"
        style="@style/WidgetText.Title"
        android:layout_marginStart="8dp"
        android:maxLines="4"
        android:textSize="12sp" />
</LinearLayout>
