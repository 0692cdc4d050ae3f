<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of Logo.tsx. src/native/localNotifications.ts refers to this file by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.25" android:scaleY="0.25" android:translateX="2" android:translateY="2">
        <path android:fillColor="#FFFFFF" android:pathData="M40,1L80,23v7H0v-7z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9,36h7a2,2 0,0 1,2 2v26a2,2 0,0 1,-2 2h-7a2,2 0,0 1,-2 -2v-26a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M64,36h7a2,2 0,0 1,2 2v26a2,2 0,0 1,-2 2h-7a2,2 0,0 1,-2 -2v-26a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M2,71h76a2,2 0,0 1,2 2v3a2,2 0,0 1,-2 2h-76a2,2 0,0 1,-2 -2v-3a2,2 0,0 1,2 -2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.6" android:pathData="M27,66V49a13,13 0,0 1,26 0v17z" />
    </group>
</vector>
