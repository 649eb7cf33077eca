<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,12a7,7 0 1,0 14,0a7,7 0 1,0 -14,0zM1,12h22"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2" />
</vector>
