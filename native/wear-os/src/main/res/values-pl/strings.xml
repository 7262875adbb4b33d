<resources>
  <string name="start">Rozpocznij</string>
  <string name="stop">Zakończ</string>
  <string name="confirm_stop">Zakończyć nagrywanie?</string>
  <string name="recording">Nagrywanie lotu</string>
  <string name="ready">Gotowe</string>
  <string name="gps_ok">GPS OK</string>
  <string name="gps_searching">Szukanie GPS</string>
  <string name="location_denied">Zezwól na dokładną lokalizację w Ustawieniach</string>
  <string name="storage_failed">Brak zapisu. Zwolnij miejsce.</string>
  <string name="flights_waiting">Oczekujące loty: %1$d</string>
</resources>
