<resources>
  <string name="start">Avvia</string>
  <string name="stop">Ferma</string>
  <string name="confirm_stop">Fermare la registrazione?</string>
  <string name="recording">Registrazione del volo</string>
  <string name="ready">Pronto</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Ricerca GPS</string>
  <string name="location_denied">Consenti la posizione esatta in Impostazioni</string>
  <string name="storage_failed">Impossibile salvare. Libera spazio.</string>
  <string name="flights_waiting">Voli in attesa: %1$d</string>
</resources>
