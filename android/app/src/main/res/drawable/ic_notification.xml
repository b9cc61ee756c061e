<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-9.3" android:translateY="-10">
        <path
            android:pathData="M70.5,26.3A30,30 0,1 0,70.5 69.7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7.5" />
        <path android:fillColor="#FFFFFF" android:pathData="M62.5,26.3a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M62.5,69.7a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M34,57L47,35.5L55,48.5L60,43L70,57z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
