<resources>
    <color name="background">#161618</color>
    <color name="accent">#8fabff</color>
</resources>
