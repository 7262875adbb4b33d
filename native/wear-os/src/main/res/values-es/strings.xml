<resources>
  <string name="start">Iniciar</string>
  <string name="stop">Detener</string>
  <string name="confirm_stop">¿Detener la grabación?</string>
  <string name="recording">Grabando el vuelo</string>
  <string name="ready">Listo</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Buscando GPS</string>
  <string name="location_denied">Permite la ubicación precisa en Ajustes</string>
  <string name="storage_failed">No se guarda. Libera espacio.</string>
  <string name="flights_waiting">Vuelos pendientes: %1$d</string>
</resources>
