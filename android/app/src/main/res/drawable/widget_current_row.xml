<!-- The fill shows on light skies, the stroke on dark ones. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="8dp" />
    <solid android:color="#1A000000" />
    <stroke android:width="1dp" android:color="#40FFFFFF" />
</shape>
