<!-- "wheat" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M2 22L16 8 M3.47 12.53L5 11l1.53 1.53a3.5 3.5 0 0 1 0 4.94L5 19l-1.53 -1.53a3.5 3.5 0 0 1 0 -4.94 M7.47 8.53L9 7l1.53 1.53a3.5 3.5 0 0 1 0 4.94L9 15l-1.53 -1.53a3.5 3.5 0 0 1 0 -4.94 M11.47 4.53L13 3l1.53 1.53a3.5 3.5 0 0 1 0 4.94L13 11l-1.53 -1.53a3.5 3.5 0 0 1 0 -4.94 M20 2h2v2a4 4 0 0 1 -4 4h-2V6a4 4 0 0 1 4 -4 M11.47 17.47L13 19l-1.53 1.53a3.5 3.5 0 0 1 -4.94 0L5 19l1.53 -1.53a3.5 3.5 0 0 1 4.94 0 M15.47 13.47L17 15l-1.53 1.53a3.5 3.5 0 0 1 -4.94 0L9 15l1.53 -1.53a3.5 3.5 0 0 1 4.94 0 M19.47 9.47L21 11l-1.53 1.53a3.5 3.5 0 0 1 -4.94 0L13 11l1.53 -1.53a3.5 3.5 0 0 1 4.94 0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
