<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@android:color/black"
  android:fillViewport="true"
  android:focusable="true"
  android:focusableInTouchMode="true">

  <!-- The crown scrolls only a view that has the focus. -->
  <requestFocus />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="28dp"
    android:paddingVertical="24dp">

    <TextView
      android:id="@+id/status"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:gravity="center"
      android:textSize="13sp" />

    <TextView
      android:id="@+id/elapsed_time"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:fontFeatureSettings="tnum"
      android:textColor="@color/text"
      android:textSize="32sp"
      android:textStyle="bold" />

    <Button
      android:id="@+id/record_button"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_marginVertical="4dp"
      android:backgroundTint="@color/accent"
      android:gravity="center"
      android:minHeight="48dp"
      android:textAllCaps="false"
      android:textColor="@color/on_accent" />

    <TextView
      android:id="@+id/waiting_count"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:gravity="center"
      android:textColor="@color/secondary_text"
      android:textSize="12sp" />
  </LinearLayout>
</ScrollView>
