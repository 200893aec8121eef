<resources>
  <color name="accent_text">#FFA033</color>
  <color name="background">#1D2530</color>
</resources>
