<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/shortcut_sync"
    android:shortcutId="staticRunSync"
    android:shortcutShortLabel="@string/run_sync_title">
    <intent
      android:action="android.intent.action.RUN"
      android:targetClass="app.vitalume.bridge.CommandActivity"
      android:targetPackage="app.vitalume" />
  </shortcut>
</shortcuts>
