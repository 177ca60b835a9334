import type { SocketFactory } from '../platform/types';
import { createApiError, type ApiError } from './apiError';
import { REQUEST_TIMEOUT_MS, type RequestResult } from './httpClient';
import type { Schemas } from './types';

export type ServerFrame = Schemas['ServerFrame'];

export interface SocketMessage {
  id: string;
  threadId: string;
  body: string;
}

interface SocketHandlers {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(): void;
}

const PING_INTERVAL_MS = 25_000;

// The write queue decides by HTTP status. Every other `message.error` code is a refusal.
const STATUS_BY_ERROR_CODE: Record<string, number> = {
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

function createClosedError(): ApiError {
  return createApiError(null, 'no_response', 'The socket closed before message.ack');
}

/** Holds at most one connection, and closes it when the server stops answering. */
export class SocketClient {
  private connection: { socket: WebSocket; handlers: SocketHandlers } | null = null;
  private pingTimer: ReturnType<typeof setInterval> | undefined;
  private responseTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly resolversByMessageId = new Map<string, (result: RequestResult) => void>();

  constructor(
    private readonly url: string,
    private readonly createSocket: SocketFactory,
  ) {}

  connect(token: string, handlers: SocketHandlers): void {
    this.close();
    const socket = this.createSocket(this.url, token);
    this.connection = { socket, handlers };
    this.startResponseTimer();
    socket.onopen = () => {
      this.stopResponseTimer();
      this.pingTimer = setInterval(() => this.sendFrame('ping', {}), PING_INTERVAL_MS);
      handlers.onOpen();
    };
    socket.onmessage = (event) => {
      const frame = JSON.parse(event.data) as ServerFrame;
      this.settleMessage(frame);
      if (this.resolversByMessageId.size === 0) this.stopResponseTimer();
      handlers.onFrame(frame);
    };
    socket.onerror = socket.onclose = () => {
      if (this.connection?.socket === socket) this.close();
    };
  }

  /** Does not wait for the close event, which can take minutes on a dead connection. */
  close(): void {
    if (this.connection === null) return;
    const { socket, handlers } = this.connection;
    this.connection = null;
    clearInterval(this.pingTimer);
    this.stopResponseTimer();
    socket.onopen = socket.onmessage = null;
    socket.close();
    handlers.onClose();
    this.resolversByMessageId.forEach((resolve) => resolve({ error: createClosedError() }));
    this.resolversByMessageId.clear();
  }

  /** Resolves with the data of `message.ack`, or with an error. Never rejects. */
  sendMessage(message: SocketMessage): Promise<RequestResult> {
    const socket = this.connection?.socket;
    if (socket === undefined || socket.readyState !== socket.OPEN) {
      return Promise.resolve({ error: createClosedError() });
    }
    return new Promise((resolve) => {
      this.resolversByMessageId.set(message.id, resolve);
      this.sendFrame('message.send', message);
    });
  }

  private sendFrame(type: string, data: object): void {
    this.startResponseTimer();
    this.connection?.socket.send(JSON.stringify({ type, data }));
  }

  private settleMessage(frame: ServerFrame): void {
    if (frame.type === 'message.ack') {
      this.resolveMessage(frame.data.id, { data: frame.data });
    } else if (frame.type === 'message.error' && frame.data.id !== null) {
      const { id, code, message } = frame.data;
      const error = createApiError(STATUS_BY_ERROR_CODE[code] ?? 422, code, message);
      this.resolveMessage(id, { error });
    }
  }

  private resolveMessage(messageId: string, result: RequestResult): void {
    this.resolversByMessageId.get(messageId)?.(result);
    this.resolversByMessageId.delete(messageId);
  }

  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(() => this.close(), REQUEST_TIMEOUT_MS);
  }

  private stopResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }
}
