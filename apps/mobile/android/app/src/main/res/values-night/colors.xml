<resources>
    <color name="accent">#0A84FF</color>
    <color name="background">#000000</color>
</resources>
