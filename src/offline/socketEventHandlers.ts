import type { ServerFrame } from '../api/SocketClient';
import type { AppThunk } from '../redux/hooks';

type FrameData<Type> = Extract<ServerFrame, { type: Type }>['data'];

/** Each handler receives the `data` of all frames of its type that arrived in one burst. */
export type SocketEventHandlers = {
  [Type in ServerFrame['type']]?: (batch: FrameData<Type>[]) => AppThunk;
};
