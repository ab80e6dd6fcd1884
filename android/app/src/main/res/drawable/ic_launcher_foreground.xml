<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#FFFFFF" android:pathData="M33,58 H75 C75,68 69,74.5 62,76.5 V80 H46 V76.5 C39,74.5 33,68 33,58 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M55,54 C53,39 60,29 73,28 C75,42 68,52 55,54 Z" />
        <path android:fillColor="#FBC9AE" android:pathData="M51,54 C41,54 35,47 35,37 C45,37 52,44 51,54 Z" />
    </group>
</vector>
