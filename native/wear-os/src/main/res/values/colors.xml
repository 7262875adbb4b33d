<resources>
  <color name="icon_background">#852C3A</color>
  <color name="accent">#E8919E</color>
  <color name="on_accent">#1B1D21</color>
  <color name="text">#F2F3F5</color>
  <color name="secondary_text">#A0A7B2</color>
  <color name="normal">#4CC38A</color>
  <color name="caution">#FFB020</color>
</resources>
