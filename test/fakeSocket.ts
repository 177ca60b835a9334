import type { SocketFactory } from '../src/platform/types';

interface Frame {
  type: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read any field of a frame
  data: any;
}

/** The server's side of the app's socket, across its reconnections. */
export class FakeSocket {
  readonly sentFrames: Frame[] = [];
  connectionCount = 0;
  /** Called with each frame that the app sends. */
  onFrame: (frame: Frame) => void = () => undefined;
  private connection: WebSocket | null = null;

  constructor(private readonly isOffline: () => boolean) {}

  get isOpen() {
    return this.connection?.readyState === 1;
  }

  readonly createSocket: SocketFactory = () => {
    const state = {
      OPEN: 1,
      readyState: 0,
      send: (text: string) => {
        if (this.isOffline()) return this.disconnect();
        const frame = JSON.parse(text);
        this.sentFrames.push(frame);
        this.onFrame(frame);
      },
      close() {
        state.readyState = 3;
      },
    };
    const connection = state as unknown as WebSocket;
    this.connection = connection;
    this.connectionCount += 1;
    void Promise.resolve().then(() => {
      if (state.readyState !== 0) return;
      if (this.isOffline()) return this.disconnect();
      state.readyState = 1;
      connection.onopen?.({} as Event);
    });
    return connection;
  };

  emit(type: string, data: unknown) {
    this.connection?.onmessage?.({ data: JSON.stringify({ type, data }) } as MessageEvent);
  }

  disconnect() {
    this.connection?.onclose?.({} as CloseEvent);
  }
}
