<!-- These values mirror darkColors in src/theme/colors.ts. -->
<resources>
    <color name="background">#0F161A</color>
    <color name="brand">#061E23</color>
    <color name="primary">#3CC6DB</color>
</resources>
