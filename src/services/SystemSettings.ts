export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
}
