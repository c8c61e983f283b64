<!-- The picker's preview before API 31, which has no previewLayout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="140dp" android:height="140dp"
    android:viewportWidth="140" android:viewportHeight="140">
    <path android:fillColor="@color/sky_maghrib_top" android:pathData="M20 0H120Q140 0 140 20V120Q140 140 120 140H20Q0 140 0 120V20Q0 0 20 0Z" />
    <path android:strokeColor="@color/sky_maghrib_text" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M30 66H110M48 66A22 22 0 0 1 92 66M70 24V30M40 36L44 40M100 36L96 40" />
    <path android:strokeColor="@color/sky_maghrib_text" android:strokeAlpha="0.45" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M24 94H66M92 94H116M24 114H58M92 114H116" />
</vector>
