<resources>
  <color name="accent">#FF8800</color>
  <color name="accent_text">#AD4E00</color>
  <color name="background">#FFFFFF</color>
</resources>
