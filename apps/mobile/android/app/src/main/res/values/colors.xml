<resources>
    <color name="accent">#006ADD</color>
    <color name="background">#FFFFFF</color>
    <color name="launcher_background">#006ADD</color>
</resources>
