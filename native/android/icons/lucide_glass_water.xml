<!-- "glass-water" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M5.116 4.104A1 1 0 0 1 6.11 3h11.78a1 1 0 0 1 0.994 1.105L17.19 20.21A2 2 0 0 1 15.2 22H8.8a2 2 0 0 1 -2 -1.79z M6 12a5 5 0 0 1 6 0a5 5 0 0 0 6 0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
