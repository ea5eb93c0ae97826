<!-- The logo stays inside the 66 dp circle that no launcher mask clips. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="148"
    android:viewportHeight="148">
    <group android:translateX="42" android:translateY="40">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32 2C40 20 40 42 32 62 24 42 24 20 32 2Z" />
        <path
            android:fillAlpha="0.72"
            android:fillColor="#FFFFFF"
            android:pathData="M3 22C19 28 28 42 28 62 13 55 5 41 3 22Z" />
        <path
            android:fillAlpha="0.72"
            android:fillColor="#FFFFFF"
            android:pathData="M61 22C45 28 36 42 36 62 51 55 59 41 61 22Z" />
    </group>
</vector>
