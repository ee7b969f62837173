<!-- "ruler" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M21.3 15.3a2.4 2.4 0 0 1 0 3.4l-2.6 2.6a2.4 2.4 0 0 1 -3.4 0L2.7 8.7a2.41 2.41 0 0 1 0 -3.4l2.6 -2.6a2.41 2.41 0 0 1 3.4 0z M14.5 12.5l2 -2 M11.5 9.5l2 -2 M8.5 6.5l2 -2 M17.5 15.5l2 -2"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
