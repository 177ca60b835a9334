import { getAdapter, type AxiosAdapter } from 'axios';
import NodeWebSocket from 'ws';

import type { SocketFactory } from '../../src/platform/types';
import type { Random } from './random';

const FAULT_PERCENT = 4;

type Fault = 'droppedRequest' | 'droppedResponse' | 'timeout';

const httpAdapter = getAdapter('http');

/** One device's connection to the server. It loses requests, responses and socket frames. */
export class FaultyNetwork {
  isFaulty = true;
  readonly faultCounts = { droppedRequest: 0, droppedResponse: 0, timeout: 0, droppedFrame: 0 };
  /** The distinct bodies of the 2xx responses to each Idempotency-Key, in order of first success. */
  readonly responsesByKey = new Map<string, Set<string>>();

  constructor(private readonly random: Random) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const fault = this.drawFault();
    if (fault === 'droppedRequest') throw new Error(fault);
    // The client gives up while the server may still be working on the request.
    const timeout = fault === 'timeout' ? 1 + this.random.drawInteger(10) : config.timeout;
    const response = await httpAdapter({ ...config, timeout, proxy: false });
    const key = config.headers.get('Idempotency-Key');
    if (typeof key === 'string' && response.status < 300) {
      this.responsesByKey.set(
        key,
        (this.responsesByKey.get(key) ?? new Set<string>()).add(response.data),
      );
    }
    if (fault === 'droppedResponse') throw new Error(fault);
    return response;
  };

  /** TCP loses no single frame, so a lost frame takes the connection with it. */
  readonly createSocket: SocketFactory = (url, token) => {
    const socket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    let isBroken = false;
    const breakAtRandom = () => {
      if (!isBroken && this.isFaulty && this.random.drawBoolean(FAULT_PERCENT / 2)) {
        this.faultCounts.droppedFrame += 1;
        isBroken = true;
        socket.terminate();
      }
      return isBroken;
    };
    const [send, emit] = [socket.send.bind(socket), socket.emit.bind(socket)];
    socket.send = (data: string) => void (breakAtRandom() || send(data));
    socket.emit = (event, ...args) =>
      (event === 'message' && breakAtRandom()) || emit(event, ...args);
    return socket as unknown as WebSocket;
  };

  private drawFault(): Fault | undefined {
    if (!this.isFaulty || !this.random.drawBoolean(3 * FAULT_PERCENT)) return undefined;
    const fault = this.random.pick<Fault>(['droppedRequest', 'droppedResponse', 'timeout']);
    this.faultCounts[fault] += 1;
    return fault;
  }
}
