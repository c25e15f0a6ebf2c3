<resources>

    <!-- The launch screen is windowBackground. From Android 12, the system draws the launcher icon on it. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

</resources>
