<resources>
  <!-- Google Play requires a 48 dp launcher icon on black while a Wear OS app starts. -->
  <style name="Theme.Vitalume.Splash" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
    <item name="postSplashScreenTheme">@android:style/Theme.DeviceDefault</item>
  </style>
</resources>
