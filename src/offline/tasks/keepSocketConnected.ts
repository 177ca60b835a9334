import type { ServerFrame } from '../../api/SocketClient';
import { networkChanged, socketClosed, socketOpened } from '../../redux/connectivitySlice';
import type { AppThunk } from '../../redux/hooks';
import { selectNeedsTwoStepSetup } from '../../redux/sessionSlice';
import { api, TAG_TYPES, type Tag } from '../../services/base';
import { jobEventHandlers } from '../jobs/jobEventHandlers';
import { messageEventHandlers } from '../messages/messageEventHandlers';
import { refetchRequested } from '../refetch';
import type { SocketEventHandlers } from '../socketEventHandlers';
import { refreshProfile } from './keepDataCurrent';
import { waitBeforeRetry, waitForState, type TaskContext } from './taskContext';

const BURST_WINDOW_MS = 100;

// A connection that closes sooner than this counts as a failure for the backoff.
const STABLE_CONNECTION_MS = 5000;

// Threads, requests and reports show the names of clients and members.
const DIRECTORY_TAGS: Tag[] = [
  'Me',
  'Member',
  'Invite',
  'Client',
  'Template',
  'Schedule',
  'Thread',
  'Request',
  'Report',
];

function refetchEverything(): AppThunk {
  return (dispatch) => void dispatch(api.util.invalidateTags([...TAG_TYPES]));
}

const HANDLERS: SocketEventHandlers = {
  ...jobEventHandlers,
  ...messageEventHandlers,
  'directory.changed': () => (dispatch) => void dispatch(refetchRequested(DIRECTORY_TAGS)),
  sync: refetchEverything,
};

function handleFrames(frames: ServerFrame[]): AppThunk {
  return (dispatch) => {
    for (const type of new Set(frames.map((frame) => frame.type))) {
      const handler = HANDLERS[type] as ((batch: unknown[]) => AppThunk) | undefined;
      const batch = frames.filter((frame) => frame.type === type).map((frame) => frame.data);
      if (handler) dispatch(handler(batch));
    }
  };
}

/** Resolves when the connection has closed, or has to because the device changed state. */
async function runConnection(context: TaskContext, token: string): Promise<void> {
  const { dispatch, extra } = context;
  const frames: ServerFrame[] = [];
  let burstTimer: ReturnType<typeof setTimeout> | undefined;
  const ended = context.condition(
    (action, state) =>
      socketClosed.match(action) ||
      (networkChanged.match(action) && !action.payload.isConnected) ||
      !state.connectivity.isForeground,
  );
  extra.socketClient.connect(token, {
    onOpen() {
      dispatch(socketOpened());
      dispatch(refetchEverything());
    },
    onFrame(frame) {
      if (frames.push(frame) > 1) return;
      burstTimer = setTimeout(() => dispatch(handleFrames(frames.splice(0))), BURST_WINDOW_MS);
    },
    onClose: () => dispatch(socketClosed()),
  });
  try {
    await ended;
  } finally {
    // Frames that were not handled are covered by the refetch of the next connection.
    clearTimeout(burstTimer);
    extra.socketClient.close();
  }
}

/** Holds the socket open while the app is in the foreground. */
export async function keepSocketConnected(context: TaskContext, token: string): Promise<never> {
  let failureCount = 0;
  for (;;) {
    await waitForState(
      context,
      (state) => state.connectivity.isForeground && !selectNeedsTwoStepSetup(state),
    );
    const startTimeMs = Date.now();
    await runConnection(context, token);
    if (!context.getState().connectivity.isForeground) continue;

    // A refused handshake carries no status, so a request tells offline from signed out.
    context.dispatch(refreshProfile());
    failureCount = Date.now() - startTimeMs > STABLE_CONNECTION_MS ? 1 : failureCount + 1;
    await waitBeforeRetry(context, failureCount);
  }
}
