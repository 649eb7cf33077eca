<resources>
    <color name="brand">#0B5D8A</color>
    <color name="accent">#0B5D8A</color>
    <color name="page">#F5F7F8</color>
</resources>
