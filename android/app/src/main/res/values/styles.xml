<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/accent_light</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:statusBarColor">@color/background</item>
    <item name="android:navigationBarColor">@color/background</item>
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    <!-- The app draws its own field borders. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <!-- From Android 12 the system draws the launcher icon on windowSplashScreenBackground. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_background</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
  </style>
</resources>
