<resources>
    <color name="brand">#3E5DE7</color>
    <color name="accent">#3E5DE7</color>
    <color name="background">#F6F7FB</color>
</resources>
