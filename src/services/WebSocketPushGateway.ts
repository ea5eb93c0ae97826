import type {PushGateway, PushMessage} from './PushGateway';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const SUBSCRIPTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_INTERVAL_MS = 45_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
const getRetryDelayMs = (retryCount: number): number =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) *
  (0.5 + Math.random() / 2);

export const createWebSocketPushGateway = (apiUrl: string): PushGateway => {
  const eventsUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  const handlers = new Set<(message: PushMessage) => void>();
  let retryCount = 0;
  /** Closes the current socket, or cancels the scheduled retry. */
  let disconnect = (): void => {};

  const emitMessage = (message: PushMessage): void =>
    handlers.forEach(handler => handler(message));

  const scheduleRetry = (accessToken: string): void => {
    disconnect();
    const retryTimer = setTimeout(
      () => openSocket(accessToken),
      getRetryDelayMs(retryCount),
    );
    retryCount += 1;
    disconnect = () => clearTimeout(retryTimer);
  };

  const openSocket = (accessToken: string): void => {
    const socket = new WebSocket(eventsUrl);
    const subscriptionTimer = setTimeout(
      () => scheduleRetry(accessToken),
      SUBSCRIPTION_TIMEOUT_MS,
    );
    let keepAliveTimer: ReturnType<typeof setInterval> | undefined;

    socket.onopen = () => {
      socket.send(JSON.stringify({accessToken}));
      // The server ignores this frame. Only a write makes a half-open connection fail.
      keepAliveTimer = setInterval(
        () => socket.send('{}'),
        KEEP_ALIVE_INTERVAL_MS,
      );
    };
    socket.onmessage = ({data}) => {
      clearTimeout(subscriptionTimer);
      retryCount = 0;
      emitMessage(JSON.parse(data));
    };
    socket.onclose = ({code}) => {
      scheduleRetry(accessToken);
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        emitMessage({type: 'token_rejected'});
      }
    };

    disconnect = () => {
      clearTimeout(subscriptionTimer);
      clearInterval(keepAliveTimer);
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  };

  return {
    register(token) {
      disconnect();
      retryCount = 0;
      openSocket(token);
    },

    unregister: () => disconnect(),

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
