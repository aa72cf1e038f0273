import { createEventSocket } from '../eventSocket';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Connects to a server on which `runConnection` plays out each attempt. Returns the `requestSync` mock. */
function connectEventSocket(runConnection) {
  const requestSync = jest.fn();
  function openSocket() {
    const socket = { close() {} };
    setTimeout(() => runConnection(socket));
    return socket;
  }
  createEventSocket({ openSocket }, { now: () => new Date() }, requestSync).connect();
  return requestSync;
}

it('does not poll while the socket cannot connect', () => {
  const requestSync = connectEventSocket((socket) => socket.onclose());

  jest.advanceTimersByTime(7 * MINUTE_MS);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('syncs again in time to replace an access token that has expired meanwhile', () => {
  const requestSync = connectEventSocket((socket) => socket.onclose());

  jest.advanceTimersByTime(17 * MINUTE_MS);

  expect(requestSync).toHaveBeenCalledTimes(2);
});

it('backs off from a socket that closes as soon as it opens', () => {
  const requestSync = connectEventSocket((socket) => {
    socket.onopen();
    socket.onclose();
  });

  jest.advanceTimersByTime(MINUTE_MS);

  expect(requestSync.mock.calls.length).toBeLessThan(10);
});
