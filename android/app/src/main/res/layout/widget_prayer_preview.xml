<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRoot"
    android:background="@drawable/sky_dhuhr">

    <TextView style="@style/WidgetLabel" android:text="@string/widget_prayer_name" android:textColor="@color/sky_dhuhr_text" />
    <FrameLayout style="@style/WidgetSpacer" />
    <TextView style="@style/WidgetLabel" android:text="@string/widget_prayer_preview_target" android:textColor="@color/sky_dhuhr_text" android:textSize="15sp" />
    <TextView style="@style/WidgetClock" android:text="@string/widget_preview_countdown" android:textColor="@color/sky_dhuhr_text" />
</LinearLayout>
