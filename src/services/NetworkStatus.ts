export interface NetworkState {
  /** The default route. Android reports `cellular` on a Wi-Fi network that has no internet. */
  connectionType: 'wifi' | 'ethernet' | 'cellular' | 'other' | 'none';
  /** The phone's address as a Wi-Fi client, whatever the default route. */
  wifiAddress: string | null;
}

export interface NetworkStatus {
  getState(): Promise<NetworkState>;
  /** Reports changes, and may repeat an unchanged state. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
