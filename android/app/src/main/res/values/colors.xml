<!-- The light colors of src/theme/colors.ts. -->
<resources>
  <color name="accent">#8a5712</color>
  <color name="background">#f7f2e9</color>
  <color name="surface">#fffcf7</color>
</resources>
