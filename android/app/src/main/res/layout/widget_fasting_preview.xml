<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRoot"
    android:background="@drawable/sky_maghrib">

    <TextView style="@style/WidgetLabel" android:text="@string/widget_fasting_name" android:textColor="@color/sky_maghrib_text" />
    <FrameLayout style="@style/WidgetSpacer" />
    <TextView style="@style/WidgetLabel" android:text="@string/widget_fasting_preview_target" android:textColor="@color/sky_maghrib_text" android:textSize="15sp" />
    <TextView style="@style/WidgetClock" android:text="@string/widget_preview_countdown" android:textColor="@color/sky_maghrib_text" />
</LinearLayout>
