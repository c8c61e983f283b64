<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:paddingTop="2dp"
    android:paddingBottom="2dp">

    <TextView
        android:id="@+id/widget_row_label"
        style="@style/WidgetLabel"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:textSize="13sp" />

    <TextView
        android:id="@+id/widget_row_time"
        style="@style/WidgetLabel"
        android:layout_width="wrap_content"
        android:textSize="13sp" />
</LinearLayout>
