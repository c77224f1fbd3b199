/** The only way from the app to a backup server. */
export interface ServerTransport {
  /** The one origin that may use plain HTTP. It is null in production. */
  readonly developmentOrigin: string | null;
  fetch: typeof fetch;
  openWebSocket(url: string): WebSocket;
}
