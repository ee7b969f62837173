<!-- "beef" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M16.4 13.7A6.5 6.5 0 1 0 6.28 6.6c-1.1 3.13 -0.78 3.9 -3.18 6.08A3 3 0 0 0 5 18c4 0 8.4 -1.8 11.4 -4.3 M18.5 6l1.754 3.5a6.48 6.48 0 0 1 -1.854 8.2C15.4 20.2 11 22 7 22a3 3 0 0 1 -2.68 -1.66L2.4 16.5 M10 8.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
