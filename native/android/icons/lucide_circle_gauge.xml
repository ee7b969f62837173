<!-- "circle-gauge" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M15.6 2.7a10 10 0 1 0 5.7 5.7 M10 12a2 2 0 1 0 4 0a2 2 0 1 0 -4 0 M13.4 10.6L19 5"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
