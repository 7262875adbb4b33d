<!-- A runway in perspective. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M10,4L4,20M14,4L20,20M12,8L12,10M12,15L12,20"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>
