<resources>
  <string name="start">Starten</string>
  <string name="stop">Stoppen</string>
  <string name="confirm_stop">Opname stoppen?</string>
  <string name="recording">Vlucht wordt opgenomen</string>
  <string name="ready">Gereed</string>
  <string name="gps_ok">Gps OK</string>
  <string name="gps_searching">Zoeken naar gps</string>
  <string name="location_denied">Sta exacte locatie toe in Instellingen</string>
  <string name="storage_failed">Opslaan lukt niet. Maak ruimte vrij.</string>
  <string name="flights_waiting">Wachtende vluchten: %1$d</string>
</resources>
