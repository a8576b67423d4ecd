<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="136"
    android:viewportHeight="136">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M19.5,37v14M31,27v34M42.5,33v22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6.5" />
        <path
            android:pathData="M54,32h15M54,44h15M54,56h7"
            android:strokeAlpha="0.7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
