<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/ic_shortcut_capture"
    android:shortcutId="capture"
    android:shortcutShortLabel="@string/shortcut_capture">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="larch://capture"
      android:targetClass="app.larch.notes.MainActivity"
      android:targetPackage="app.larch.notes" />
  </shortcut>
  <shortcut
    android:icon="@drawable/ic_shortcut_search"
    android:shortcutId="search"
    android:shortcutShortLabel="@string/shortcut_search">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="larch://search"
      android:targetClass="app.larch.notes.MainActivity"
      android:targetPackage="app.larch.notes" />
  </shortcut>
  <shortcut
    android:icon="@drawable/ic_shortcut_agenda"
    android:shortcutId="agenda"
    android:shortcutShortLabel="@string/shortcut_agenda">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="larch://agenda"
      android:targetClass="app.larch.notes.MainActivity"
      android:targetPackage="app.larch.notes" />
  </shortcut>
</shortcuts>
