<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="4"
            android:orientation="vertical">

            <TextView android:id="@+id/widget_city" style="@style/WidgetLabel" android:maxLines="2" />
            <TextView android:id="@+id/widget_date" style="@style/WidgetText" android:textSize="11sp" />
            <FrameLayout style="@style/WidgetSpacer" />
            <TextView android:id="@+id/widget_next_name" style="@style/WidgetLabel" android:textSize="15sp" />
            <Chronometer android:id="@+id/widget_chronometer" style="@style/WidgetClock" />
            <TextView android:id="@+id/widget_next_time" style="@style/WidgetClock" />
            <TextView android:id="@+id/widget_detail" style="@style/WidgetText" />
        </LinearLayout>

        <LinearLayout
            android:id="@+id/widget_side_rows"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_marginLeft="8dp"
            android:layout_weight="5"
            android:gravity="center_vertical"
            android:orientation="vertical" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_bottom_rows"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="8dp"
        android:orientation="vertical" />
</LinearLayout>
