<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="34" android:translateY="34">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5,42c9,-3 18,-2 25.5,3v13C23,53 14,52 5,55zM59,42c-9,-3 -18,-2 -25.5,3v13C41,53 50,52 59,55z" />
        <group android:pivotX="24" android:pivotY="18" android:rotation="-52">
            <path android:fillColor="#F5A623" android:pathData="M16,12h16v12h-16z" />
            <path
                android:pathData="M12.25,12.25v11.5M35.75,12.25v11.5M24,27.75v18.5"
                android:strokeColor="#F5A623"
                android:strokeLineCap="round"
                android:strokeWidth="4.5" />
        </group>
    </group>
</vector>
