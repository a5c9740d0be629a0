<resources>
    <color name="accent">#bb86fc</color>
    <color name="ground">#0f0f0f</color>
</resources>
