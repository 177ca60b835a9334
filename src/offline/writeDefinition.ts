import type { HttpRequest } from '../api/httpClient';
import type { SocketMessage } from '../api/SocketClient';
import type { Client, Job, Member } from '../api/types';
import type { AppThunk } from '../redux/hooks';
import type { QueueEntry } from './writeQueueSlice';

/** What a queued write will do to one job or client, shown until the server answers. */
export interface Prediction<Payload, Item> {
  getId(payload: Payload): string | undefined;
  /** Pure. `item` is undefined when the device does not hold it, as before its creation. */
  apply(item: Item | undefined, entry: QueueEntry<Payload>, member: Member): Item | undefined;
}

interface WriteDescription<Payload, Result> {
  /** Stored with each entry. Renaming one needs a new queue format version. */
  kind: string;
  /** The user's name for the write, in the "Not saved" list. */
  describe(payload: Payload): string;
  /** What the write belongs to, such as its job. */
  describeSubject?(payload: Payload): string;
  /** The text that the user typed, shown so that it can be copied before it is discarded. */
  getText?(payload: Payload): string;
  /** The ids of the items beside which the write's state shows. */
  getItemIds(payload: Payload): string[];
  /** Other ids that must exist on the server before the write is sent. */
  getDependencyIds?(payload: Payload): string[];
  getCreatedIds?(payload: Payload): string[];
  /** Returns the payload to store. `job` is the target of `predictJob`, as it is shown now. */
  preparePayload?(payload: Payload, job: Job | undefined): Payload;
  predictJob?: Prediction<Payload, Job>;
  predictClient?: Prediction<Payload, Client>;
  /** Runs synchronously, in the tick that removes `entry` from the queue. */
  storeResult(result: Result, entry: QueueEntry<Payload>): AppThunk;
  /** For a write that holds nothing the user entered. */
  isDiscardedOnRefusal?: boolean;
}

export type WriteDefinition<Payload = unknown, Result = unknown> = WriteDescription<
  Payload,
  Result
> &
  (
    | { toRequest(payload: Payload): HttpRequest }
    | { toSocketMessage(payload: Payload): SocketMessage }
  );

/** Each lane keeps its own order, so a blocked socket never delays a job edit. */
export type Lane = 'http' | 'socket';

export function getLane(definition: WriteDefinition): Lane {
  return 'toRequest' in definition ? 'http' : 'socket';
}
