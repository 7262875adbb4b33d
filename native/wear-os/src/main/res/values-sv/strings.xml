<resources>
  <string name="start">Starta</string>
  <string name="stop">Stoppa</string>
  <string name="confirm_stop">Stoppa inspelningen?</string>
  <string name="recording">Spelar in flygning</string>
  <string name="ready">Redo</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Söker GPS</string>
  <string name="location_denied">Tillåt exakt plats i Inställningar</string>
  <string name="storage_failed">Sparar inte. Frigör utrymme.</string>
  <string name="flights_waiting">Väntande flygningar: %1$d</string>
</resources>
