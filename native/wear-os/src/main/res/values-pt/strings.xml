<resources>
  <string name="start">Iniciar</string>
  <string name="stop">Parar</string>
  <string name="confirm_stop">Parar a gravação?</string>
  <string name="recording">Gravando o voo</string>
  <string name="ready">Pronto</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Procurando GPS</string>
  <string name="location_denied">Permita a localização precisa nos Ajustes</string>
  <string name="storage_failed">Não está salvando. Libere espaço.</string>
  <string name="flights_waiting">Voos pendentes: %1$d</string>
</resources>
