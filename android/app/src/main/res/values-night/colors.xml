<resources>
    <color name="accent">#8FA3FF</color>
    <color name="background">#0E1118</color>
</resources>
