<resources>
    <color name="green">#7bc158</color>
    <color name="dark_green">#3d7a22</color>
    <color name="sage">#d5e2ab</color>
</resources>
