<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center">

    <ImageView
        android:layout_width="32dp"
        android:layout_height="32dp"
        android:contentDescription="@string/app_name"
        android:src="@drawable/launch_mark" />

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetText"
        android:layout_marginTop="8dp"
        android:gravity="center"
        android:text="@string/app_name" />
</LinearLayout>
