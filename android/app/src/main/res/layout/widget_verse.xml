<!-- The default texts are what the widget picker shows. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetLabel"
        android:text="@string/widget_verse_name"
        android:textColor="@color/accent" />

    <FrameLayout style="@style/WidgetSpacer" />

    <TextView
        android:id="@+id/widget_arabic"
        style="@style/WidgetText"
        android:gravity="right"
        android:lineSpacingMultiplier="1.3"
        android:paddingTop="6dp"
        android:paddingBottom="10dp"
        android:textSize="22sp"
        android:visibility="gone" />

    <TextView
        android:id="@+id/widget_text"
        style="@style/WidgetText"
        android:text="@string/widget_verse_description"
        android:textSize="18sp" />

    <FrameLayout style="@style/WidgetSpacer" />

    <TextView
        android:id="@+id/widget_source"
        style="@style/WidgetText"
        android:text="@string/app_name"
        android:textColor="@color/secondary_text"
        android:textSize="11sp" />
</LinearLayout>
