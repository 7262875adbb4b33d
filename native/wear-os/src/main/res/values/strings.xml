<resources>
  <string name="app_name" translatable="false">Flarepath</string>
  <string name="start">Start</string>
  <string name="stop">Stop</string>
  <string name="confirm_stop">Stop recording?</string>
  <string name="recording">Recording flight</string>
  <string name="ready">Ready</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Searching for GPS</string>
  <string name="location_denied">Allow precise location in Settings</string>
  <string name="storage_failed">Not saving. Free up storage.</string>
  <string name="flights_waiting">Flights waiting: %1$d</string>
</resources>
