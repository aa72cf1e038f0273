export interface Network {
  /** The address of the API, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, protocols: string[]): WebSocket;
  /** Calls `listener` when the device gains or loses a connection. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
