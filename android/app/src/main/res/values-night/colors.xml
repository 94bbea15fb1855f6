<!-- The dark colors of src/theme/colors.ts. -->
<resources>
  <color name="accent">#e3b25c</color>
  <color name="background">#110f0d</color>
  <color name="surface">#1b1815</color>
</resources>
