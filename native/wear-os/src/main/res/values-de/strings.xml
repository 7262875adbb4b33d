<resources>
  <string name="start">Starten</string>
  <string name="stop">Beenden</string>
  <string name="confirm_stop">Aufzeichnung beenden?</string>
  <string name="recording">Flug wird aufgezeichnet</string>
  <string name="ready">Bereit</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">GPS wird gesucht</string>
  <string name="location_denied">Genauen Standort in den Einstellungen erlauben</string>
  <string name="storage_failed">Speichern nicht möglich. Gib Speicher frei.</string>
  <string name="flights_waiting">Wartende Flüge: %1$d</string>
</resources>
