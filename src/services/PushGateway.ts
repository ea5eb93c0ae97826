import type {LiveEvent} from '../api';

/** An event of the server, or the gateway's report that the server refused the token. */
export type PushMessage = LiveEvent | {type: 'token_rejected'};

/** Delivers the server's events while the app runs. Events that it misses are not repeated. */
export interface PushGateway {
  /**
   * Connects with the access token, replacing any earlier connection, and reconnects until
   * `unregister`. The first message of each connection is `subscribed`.
   */
  register(token: string): void;
  unregister(): void;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
