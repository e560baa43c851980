<?xml version="1.0" encoding="utf-8"?>
<!-- The path data is that of src/assets/images/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54,33 Q64,44 79,45 L77,51 Q73,50.8 69,49.6 V64 H63 V47.2 Q58,44.7 54,41.2 Q50,44.7 45,47.2 V64 H39 V49.6 Q35,50.8 31,51 L29,45 Q44,44 54,33 Z" />
    <path
        android:fillColor="#E9C893"
        android:pathData="M33,67 H75 V73 H33 Z" />
</vector>
