<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/background</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:datePickerDialogTheme">@style/DatePickerDialogTheme</item>
    <!-- Text fields draw their own border and padding. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="DatePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
    <item name="colorAccent">@color/accent</item>
    <item name="android:colorBackground">@color/surface</item>
    <item name="android:colorBackgroundFloating">@color/surface</item>
  </style>

  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/background</item>
    <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>
</resources>
