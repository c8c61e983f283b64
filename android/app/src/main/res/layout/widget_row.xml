<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:paddingTop="4dp"
    android:paddingBottom="4dp">

    <TextView
        android:id="@+id/widget_row_label"
        style="@style/WidgetLabel"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:textSize="15sp" />

    <TextView
        android:id="@+id/widget_row_time"
        style="@style/WidgetLabel"
        android:layout_width="wrap_content"
        android:textSize="15sp" />
</LinearLayout>
