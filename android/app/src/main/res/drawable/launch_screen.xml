<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen_background" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:gravity="center">
        <shape>
            <corners android:radius="21dp" />
            <solid android:color="@color/logo_background" />
        </shape>
    </item>
    <!-- An adaptive icon's foreground is 1.5 times the size of its visible area. -->
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
