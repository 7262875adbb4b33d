<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_background" />
  <foreground>
    <inset android:drawable="@drawable/ic_flarepath" android:inset="20%" />
  </foreground>
</adaptive-icon>
