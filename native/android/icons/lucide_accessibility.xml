<!-- "accessibility" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M13.76 17.5a5 5 0 0 0 -6.88 -6 M18 19v-5.78a1 1 0 0 0 -1.196 -0.98L13 13 M4.24 14.5a5 5 0 0 0 6.88 6 M5 8l2.527 -2.527a1 1 0 0 1 1.091 -0.215l4.802 2a0.5 0.5 0 0 1 0.215 0.753L11.14 11.5 M15 4a1 1 0 1 0 2 0a1 1 0 1 0 -2 0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
