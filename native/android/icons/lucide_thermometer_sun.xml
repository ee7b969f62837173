<!-- "thermometer-sun" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12 2v2 M12 8a4 4 0 0 0 -1.645 7.647 M2 12h2 M20 14.54a4 4 0 1 1 -4 0V4a2 2 0 0 1 4 0z M4.93 4.93l1.41 1.41 M6.34 17.66l-1.41 1.41"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
