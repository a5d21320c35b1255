<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#15181E" />
    <corners android:radius="20dp" />
</shape>
