<resources>
    <color name="icon_ground">#6200ee</color>
    <color name="accent">#6200ee</color>
    <color name="ground">#f8f8f8</color>
</resources>
