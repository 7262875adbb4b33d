<resources>
  <string name="start">开始</string>
  <string name="stop">停止</string>
  <string name="confirm_stop">停止记录？</string>
  <string name="recording">正在记录飞行</string>
  <string name="ready">就绪</string>
  <string name="gps_ok">GPS 正常</string>
  <string name="gps_searching">正在搜索 GPS</string>
  <string name="location_denied">请在设置中允许精确位置</string>
  <string name="storage_failed">无法保存，请释放存储空间。</string>
  <string name="flights_waiting">待发送的飞行：%1$d</string>
</resources>
