<!-- "biceps-flexed" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12.409 13.017A5 5 0 0 1 22 15c0 3.866 -4 7 -9 7c-4.077 0 -8.153 -0.82 -10.371 -2.462c-0.426 -0.316 -0.631 -0.832 -0.62 -1.362C2.118 12.723 2.627 2 10 2a3 3 0 0 1 3 3a2 2 0 0 1 -2 2c-1.105 0 -1.64 -0.444 -2 -1 M15 14a5 5 0 0 0 -7.584 2 M9.964 6.825C8.019 7.977 9.5 13 8 15"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
