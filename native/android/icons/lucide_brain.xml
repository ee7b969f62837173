<!-- "brain" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12 18V5 M15 13a4.17 4.17 0 0 1 -3 -4a4.17 4.17 0 0 1 -3 4 M17.707 6.294A3 3 0 1 0 12 5a3 3 0 1 0 -5.707 1.294 M17.996 5.125a4 4 0 0 1 2.526 5.77 M18 18a4 4 0 0 0 2 -7.465 M19.967 17.482a4 4 0 1 1 -7.967 0.517a4 4 0 1 1 -7.967 -0.517 M6 18a4 4 0 0 1 -2 -7.465 M6.004 5.125a4 4 0 0 0 -2.526 5.77"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
