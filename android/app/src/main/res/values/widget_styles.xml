<resources>
    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_card</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetSpacer" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">4dp</item>
        <item name="android:layout_weight">1</item>
    </style>

    <style name="WidgetRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:orientation">horizontal</item>
        <item name="android:paddingLeft">8dp</item>
        <item name="android:paddingRight">8dp</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetLabel" parent="WidgetText">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
    </style>

    <!-- Sized in dp: the digits must fit the widget's width at any font scale. -->
    <style name="WidgetClock" parent="WidgetText">
        <item name="android:layout_height">40dp</item>
        <item name="android:autoSizeMaxTextSize">32dp</item>
        <item name="android:autoSizeMinTextSize">14dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textSize">22dp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
