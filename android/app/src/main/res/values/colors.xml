<!-- These values mirror lightColors in src/theme/colors.ts. -->
<resources>
    <color name="background">#F5F7FA</color>
    <color name="brand">#007B8E</color>
    <color name="primary">#007B8E</color>
</resources>
