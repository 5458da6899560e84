<?xml version="1.0" encoding="utf-8"?>
<!-- apps/mobile/assets/logo.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1024"
  android:viewportHeight="1024">
  <group android:pivotX="512" android:pivotY="512" android:scaleX="0.62" android:scaleY="0.62">
    <path android:fillColor="#FFFFFF" android:pathData="M536,150 C690,290 776,470 790,660 L536,660 Z" />
    <path android:fillColor="#BAE6FD" android:pathData="M492,230 L492,660 L236,660 Z" />
    <path
      android:pathData="M248,830 L380,746 L512,830 L644,746 L776,830"
      android:strokeColor="#F59E0B"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="48" />
  </group>
</vector>
