<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path android:fillColor="#FFFFFF" android:pathData="M33,58 H75 C75,68 69,74.5 62,76.5 V80 H46 V76.5 C39,74.5 33,68 33,58 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M55,54 C53,39 60,29 73,28 C75,42 68,52 55,54 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M51,54 C41,54 35,47 35,37 C45,37 52,44 51,54 Z" />
    </group>
</vector>
