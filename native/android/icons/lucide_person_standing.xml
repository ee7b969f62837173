<!-- "person-standing" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12 8v6 M16 21l-0.59 -1.27A32.6 32.6 0 0 0 12 14a32.6 32.6 0 0 0 -3.41 5.73L8 21 M5 6s3.5 2 7 2s7 -2 7 -2 M11 4a1 1 0 1 0 2 0a1 1 0 1 0 -2 0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
