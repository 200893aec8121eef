<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.84" android:scaleY="0.84" android:translateX="18.7" android:translateY="18.7">
    <path android:fillColor="#FFFFFF" android:pathData="M16.5,25a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0zM27.5,42a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0zM27.5,59a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z" />
    <path android:pathData="M35,25H63M46,42H63M46,59H56" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="6" />
    <path android:pathData="M22,35.25V60.75" android:strokeAlpha="0.6" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.5" />
  </group>
</vector>
