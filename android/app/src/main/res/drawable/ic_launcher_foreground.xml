<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M17,24a7,7 0 1,0 14,0a7,7 0 1,0 -14,0zM13,24h22"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2" />
</vector>
