<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#14110F</color>
    <color name="primary">#F7F0E6</color>
</resources>
