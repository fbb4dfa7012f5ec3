<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Purchases go through the Play Store app, so nothing in this app needs the network. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
