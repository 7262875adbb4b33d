<resources>
  <string name="start">Démarrer</string>
  <string name="stop">Arrêter</string>
  <string name="confirm_stop">Arrêter l’enregistrement ?</string>
  <string name="recording">Enregistrement du vol</string>
  <string name="ready">Prêt</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Recherche du GPS</string>
  <string name="location_denied">Autorisez la position exacte dans les réglages</string>
  <string name="storage_failed">Écriture impossible. Libérez de l’espace.</string>
  <string name="flights_waiting">Vols en attente : %1$d</string>
</resources>
