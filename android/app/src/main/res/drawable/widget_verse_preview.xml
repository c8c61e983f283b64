<!-- The picker's preview before API 31, which has no previewLayout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="280dp" android:height="140dp"
    android:viewportWidth="280" android:viewportHeight="140">
    <path android:fillColor="@color/card" android:pathData="M20 0H260Q280 0 280 20V120Q280 140 260 140H20Q0 140 0 120V20Q0 0 20 0Z" />
    <path android:strokeColor="@color/accent" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M24 26H96" />
    <path android:strokeColor="@color/accent" android:strokeAlpha="0.45" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M24 54H256M24 74H240M24 94H180M24 118H70" />
</vector>
