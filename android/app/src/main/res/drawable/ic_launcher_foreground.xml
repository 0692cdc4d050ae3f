<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of Logo.tsx, inside the 66 dp circle that every launcher mask keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.525" android:scaleY="0.525" android:translateX="33" android:translateY="31">
        <path android:fillColor="#FFFFFF" android:pathData="M40,1L80,23v7H0v-7z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9,36h7a2,2 0,0 1,2 2v26a2,2 0,0 1,-2 2h-7a2,2 0,0 1,-2 -2v-26a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M64,36h7a2,2 0,0 1,2 2v26a2,2 0,0 1,-2 2h-7a2,2 0,0 1,-2 -2v-26a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M2,71h76a2,2 0,0 1,2 2v3a2,2 0,0 1,-2 2h-76a2,2 0,0 1,-2 -2v-3a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.6" android:pathData="M27,66V49a13,13 0,0 1,26 0v17z" />
    </group>
</vector>
