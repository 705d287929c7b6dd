<resources>
    <color name="background">#f4f4f5</color>
    <color name="accent">#2554e0</color>
    <color name="icon_background">#2554e0</color>
</resources>
