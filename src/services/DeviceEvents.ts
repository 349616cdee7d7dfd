/** Each method returns a function that removes the listener. */
export interface DeviceEvents {
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  onNetworkChange(listener: (isConnected: boolean) => void): () => void;
}
