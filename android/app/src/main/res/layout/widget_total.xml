<?xml version="1.0" encoding="utf-8"?>
<!-- The sample amount appears only in the widget picker. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:orientation="vertical">

    <TextView
        style="@style/WidgetText.Label"
        android:text="@string/widget_money_saved" />

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layoutDirection="ltr"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/total_prefix"
            style="@style/WidgetText.Total.Affix"
            android:text="@string/widget_preview_total_prefix" />

        <TextView
            android:id="@+id/total_integer"
            style="@style/WidgetText.Total"
            android:text="@string/widget_preview_total_integer" />

        <TextView
            android:id="@+id/total_suffix"
            style="@style/WidgetText.Total.Affix"
            android:text="@string/widget_preview_total_suffix" />
    </LinearLayout>
</LinearLayout>
