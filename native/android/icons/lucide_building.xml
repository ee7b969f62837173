<!-- "building" from Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12 10h0.01 M12 14h0.01 M12 6h0.01 M16 10h0.01 M16 14h0.01 M16 6h0.01 M8 10h0.01 M8 14h0.01 M8 6h0.01 M9 22v-3a1 1 0 0 1 1 -1h4a1 1 0 0 1 1 1v3 M6 2h12a2 2 0 0 1 2 2v16a2 2 0 0 1 -2 2h-12a2 2 0 0 1 -2 -2v-16a2 2 0 0 1 2 -2z"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
