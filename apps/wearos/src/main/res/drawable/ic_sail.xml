<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="600"
  android:viewportHeight="600">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M323,45 C477,185 563,365 577,555 L323,555 Z M279,125 L279,555 L23,555 Z" />
</vector>
