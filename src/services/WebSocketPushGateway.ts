import type {PushGateway} from './PushGateway';

export const createWebSocketPushGateway = (
  _apiUrl: string,
): PushGateway => ({});
