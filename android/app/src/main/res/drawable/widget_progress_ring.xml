<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:id="@android:id/background">
        <shape
            android:innerRadiusRatio="2.8"
            android:shape="ring"
            android:thicknessRatio="7.5"
            android:useLevel="false">
            <solid android:color="@color/border" />
        </shape>
    </item>
    <!-- A ring starts at its right edge. The rotation moves the start to the top. -->
    <item android:id="@android:id/progress">
        <rotate
            android:fromDegrees="270"
            android:toDegrees="270">
            <shape
                android:innerRadiusRatio="2.8"
                android:shape="ring"
                android:thicknessRatio="7.5"
                android:useLevel="true">
                <solid android:color="@color/accent" />
            </shape>
        </rotate>
    </item>
</layer-list>
