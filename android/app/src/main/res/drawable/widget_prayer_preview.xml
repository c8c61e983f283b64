<!-- The picker's preview before API 31, which has no previewLayout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="280dp" android:height="140dp"
    android:viewportWidth="280" android:viewportHeight="140">
    <path android:fillColor="@color/sky_dhuhr_top" android:pathData="M20 0H260Q280 0 280 20V120Q280 140 260 140H20Q0 140 0 120V20Q0 0 20 0Z" />
    <path android:strokeColor="@color/sky_dhuhr_text" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M34 70A36 36 0 0 1 106 70A36 36 0 0 1 34 70M70 50V70L84 80" />
    <path android:strokeColor="@color/sky_dhuhr_text" android:strokeAlpha="0.45" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M148 25H200M232 25H256M148 43H200M232 43H256M148 61H200M232 61H256M148 79H200M232 79H256M148 97H200M232 97H256M148 115H200M232 115H256" />
</vector>
