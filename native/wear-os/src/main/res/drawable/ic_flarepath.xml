<!-- assets/images/mark.svg, without the details that a watch cannot show. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="1024"
  android:viewportHeight="1024">
  <path android:fillColor="#FFFFFF" android:pathData="M512,150L584,284L512,252L440,284Z" />
  <path android:fillColor="#FFFFFF" android:pathData="M491,797H533L528,666H496ZM499,597H525L522,517H502Z" />
  <path android:fillColor="#FFE9B8" android:pathData="M187,770a50,50 0 1 0 100,0a50,50 0 1 0 -100,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M737,770a50,50 0 1 0 100,0a50,50 0 1 0 -100,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M281,616a37,37 0 1 0 74,0a37,37 0 1 0 -74,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M669,616a37,37 0 1 0 74,0a37,37 0 1 0 -74,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M347,510a28,28 0 1 0 56,0a28,28 0 1 0 -56,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M622,510a28,28 0 1 0 56,0a28,28 0 1 0 -56,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M395,432a21,21 0 1 0 42,0a21,21 0 1 0 -42,0" />
  <path android:fillColor="#FFE9B8" android:pathData="M587,432a21,21 0 1 0 42,0a21,21 0 1 0 -42,0" />
</vector>
