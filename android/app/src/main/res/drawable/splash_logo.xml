<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="100" android:translateY="100">
        <path android:fillColor="@color/brand" android:pathData="M24,0h40a24,24 0 0 1 24,24v40a24,24 0 0 1 -24,24h-40a24,24 0 0 1 -24,-24v-40a24,24 0 0 1 24,-24z" />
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
