<!-- "flame" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1 -14 0a5 5 0 0 1 1 -3a1 1 0 0 0 5 0c0 -2 -1.5 -3 -1.5 -5q0 -2 2.5 -4"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
