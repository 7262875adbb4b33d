<resources>
  <string name="start">開始</string>
  <string name="stop">停止</string>
  <string name="confirm_stop">記録を停止しますか？</string>
  <string name="recording">フライトを記録中</string>
  <string name="ready">準備完了</string>
  <string name="gps_ok">GPS良好</string>
  <string name="gps_searching">GPSを検索中</string>
  <string name="location_denied">設定で正確な位置情報を許可してください</string>
  <string name="storage_failed">保存できません。空き容量を増やしてください。</string>
  <string name="flights_waiting">送信待ちのフライト：%1$d</string>
</resources>
