export interface Connectivity {
  /**
   * Calls `listener` when the device gains or loses its network, and returns a function that
   * removes it. The flag is a hint: it can be false while the server is reachable.
   */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
