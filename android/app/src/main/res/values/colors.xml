<resources>
  <color name="background">#111214</color>
  <color name="accent_light">#6AA8FF</color>
</resources>
