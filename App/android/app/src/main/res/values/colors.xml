<resources>
    <color name="brand">#0062D1</color>
    <color name="accent">#0062D1</color>
    <color name="background">#F2F2F6</color>
</resources>
