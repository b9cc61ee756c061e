<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18.4" android:translateY="18">
        <path
            android:pathData="M70.5,26.3A30,30 0,1 0,70.5 69.7"
            android:strokeColor="#F6F2E8"
            android:strokeLineCap="round"
            android:strokeWidth="7.5" />
        <path android:fillColor="#F5B53F" android:pathData="M62.5,26.3a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
        <path android:fillColor="#F6F2E8" android:pathData="M62.5,69.7a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
        <path
            android:fillColor="#F6F2E8"
            android:pathData="M34,57L47,35.5L55,48.5L60,43L70,57z"
            android:strokeColor="#F6F2E8"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
