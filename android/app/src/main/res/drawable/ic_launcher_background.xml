<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#119FB3" android:endColor="#064E5B" />
</shape>
