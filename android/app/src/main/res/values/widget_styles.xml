<?xml version="1.0" encoding="utf-8"?>
<!-- A launcher cannot load the app's fonts, so widgets use the system font. -->
<resources>
    <style name="WidgetContainer">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:paddingBottom">14dp</item>
        <item name="android:paddingLeft">16dp</item>
        <item name="android:paddingRight">16dp</item>
        <item name="android:paddingTop">14dp</item>
    </style>

    <style name="WidgetProgressRing" parent="@android:style/Widget.ProgressBar.Horizontal">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:progressDrawable">@drawable/widget_progress_ring</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_primary</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:letterSpacing">0.06</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Total">
        <item name="android:textSize">36sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Total.Affix">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">22sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Badge">
        <item name="android:background">@drawable/widget_badge</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:paddingBottom">2dp</item>
        <item name="android:paddingLeft">8dp</item>
        <item name="android:paddingRight">8dp</item>
        <item name="android:paddingTop">2dp</item>
        <item name="android:textSize">12sp</item>
    </style>
</resources>
