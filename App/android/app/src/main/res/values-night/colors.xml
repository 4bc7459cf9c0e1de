<resources>
    <color name="accent">#4DA3FF</color>
    <color name="background">#000000</color>
</resources>
