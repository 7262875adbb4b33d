<resources>
  <string name="start">Spustit</string>
  <string name="stop">Ukončit</string>
  <string name="confirm_stop">Ukončit záznam?</string>
  <string name="recording">Záznam letu</string>
  <string name="ready">Připraveno</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Hledání GPS</string>
  <string name="location_denied">Povolte přesnou polohu v Nastavení</string>
  <string name="storage_failed">Neukládá se. Uvolněte místo.</string>
  <string name="flights_waiting">Čekající lety: %1$d</string>
</resources>
