<resources>
    <!-- The system's splash screen shows the launcher icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
