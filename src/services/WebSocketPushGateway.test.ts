import {createWebSocketPushGateway} from './WebSocketPushGateway';

const SUBSCRIBED_EVENT = {type: 'subscribed', id: 'therapist-1'};

const handleMessage = jest.fn();
let sockets;
let gateway;

const receiveEvent = event =>
  sockets.at(-1).onmessage?.({data: JSON.stringify(event)});

const closeSocket = (code = 1006) => sockets.at(-1).onclose?.({code});

const measureRetryDelayMs = () => {
  const closedAt = Date.now();
  closeSocket();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
};

beforeEach(() => {
  sockets = [];
  global.WebSocket = jest.fn(url => {
    sockets.push({url, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  gateway = createWebSocketPushGateway('https://vetiver.example/api');
  gateway.onMessage(handleMessage);
  gateway.register('token-1');
});

afterEach(() => Math.random.mockRestore());

test('an HTTPS address gives a secure socket', () => {
  expect(sockets[0].url).toBe('wss://vetiver.example/api/events');
});

test('the first frame carries the token', () => {
  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"token-1"}');
});

test('an event reaches the handler', () => {
  receiveEvent(SUBSCRIBED_EVENT);

  expect(handleMessage).toHaveBeenCalledWith(SUBSCRIBED_EVENT);
});

test('the retry delay doubles up to a limit', () => {
  const delaysMs = Array.from({length: 7}, measureRetryDelayMs);

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('the retry delay has jitter', () => {
  Math.random.mockReturnValue(0.5);

  expect(measureRetryDelayMs()).toBe(750);
});

test('a subscription resets the retry delay', () => {
  measureRetryDelayMs();

  receiveEvent(SUBSCRIBED_EVENT);

  expect(measureRetryDelayMs()).toBe(500);
});

test('a socket that never subscribes is replaced', () => {
  jest.advanceTimersByTime(10_500);

  expect(sockets).toHaveLength(2);
});

test('an idle socket sends a keep-alive frame', () => {
  sockets[0].onopen();
  receiveEvent(SUBSCRIBED_EVENT);

  jest.advanceTimersByTime(45_000);

  expect(sockets[0].send).toHaveBeenCalledWith('{}');
});

test('close code 4401 reports a rejected token', () => {
  closeSocket(4401);

  expect(handleMessage).toHaveBeenCalledWith({type: 'token_rejected'});
});

test('registering again closes the earlier socket', () => {
  gateway.register('token-2');

  expect(sockets[0].close).toHaveBeenCalled();
});

test('registering again replaces a scheduled retry', () => {
  closeSocket();

  gateway.register('token-2');
  jest.advanceTimersByTime(5000);

  expect(sockets).toHaveLength(2);
});

test('unregistering stops reconnection', () => {
  gateway.unregister();
  closeSocket();

  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
