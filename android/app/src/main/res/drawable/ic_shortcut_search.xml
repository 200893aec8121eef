<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/accent" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M5,10.5a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0M14.5,14.5L19,19"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
