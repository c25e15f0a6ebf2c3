<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#F8F4ED</color>
    <color name="primary">#211A15</color>
</resources>
