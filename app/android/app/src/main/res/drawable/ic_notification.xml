<?xml version="1.0" encoding="utf-8"?>
<!-- The bib in outline: Android draws only this shape's alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M2.5,3.5h19a2,2 0,0 1,2 2v13a2,2 0,0 1,-2 2h-19a2,2 0,0 1,-2 -2v-13a2,2 0,0 1,2 -2zM2,5v14h20v-14zM2.7,6.6a0.9,0.9 0,0 0,1.8 0a0.9,0.9 0,0 0,-1.8 0zM2.7,17.4a0.9,0.9 0,0 0,1.8 0a0.9,0.9 0,0 0,-1.8 0zM19.5,6.6a0.9,0.9 0,0 0,1.8 0a0.9,0.9 0,0 0,-1.8 0zM19.5,17.4a0.9,0.9 0,0 0,1.8 0a0.9,0.9 0,0 0,-1.8 0z" />
    <path
        android:pathData="M8,15v-6l-3.4,4.3h4.5M11.2,10.7a1.8,1.8 0,1 1,3.1 1.3l-3,3h3.7M17,10.2l1.7,-1.2v6"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
