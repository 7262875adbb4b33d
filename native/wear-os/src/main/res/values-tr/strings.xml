<resources>
  <string name="start">Başlat</string>
  <string name="stop">Durdur</string>
  <string name="confirm_stop">Kayıt durdurulsun mu?</string>
  <string name="recording">Uçuş kaydediliyor</string>
  <string name="ready">Hazır</string>
  <string name="gps_ok">GPS tamam</string>
  <string name="gps_searching">GPS aranıyor</string>
  <string name="location_denied">Ayarlar’da tam konuma izin verin</string>
  <string name="storage_failed">Kaydedilemiyor. Yer açın.</string>
  <string name="flights_waiting">Bekleyen uçuş: %1$d</string>
</resources>
