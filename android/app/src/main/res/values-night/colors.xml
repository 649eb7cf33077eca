<resources>
    <color name="accent">#3DA5D9</color>
    <color name="page">#090F18</color>
</resources>
