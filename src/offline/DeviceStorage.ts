import { findFullTaxIdPath } from '../domain/taxId';
import type { PreferenceValues } from '../redux/preferencesSlice';
import type { Profile } from '../redux/sessionSlice';
import type { RootState } from '../store';
import { RecordStorage, type KeyValueStorage } from './RecordStorage';
import type { SavedResponse, SavedResponses } from './responseCacheSlice';
import type { QueueEntry } from './writeQueueSlice';
import { isWriteKind } from './writeRegistry';

// Each format has its own version, so that a new cache format leaves the queue alone.
const SESSION_PREFIX = 'tickbook/session/v1/';
const CACHE_PREFIX = 'tickbook/cache/v1/';
const QUEUE_PREFIX = 'tickbook/queue/v1/';
const PREFERENCES_PREFIX = 'tickbook/preferences/v1/';

interface MemberStorage {
  uid: string;
  cache: RecordStorage<SavedResponse>;
  queue: RecordStorage<QueueEntry>;
  preferences: RecordStorage<unknown>;
}

export interface MemberData {
  responses: SavedResponses;
  entries: QueueEntry[];
  isQueueComplete: boolean;
  preferences: PreferenceValues;
}

export interface SaveResult {
  isQueueSaved: boolean;
  isComplete: boolean;
}

function isQueueEntry(entry: QueueEntry): boolean {
  return isWriteKind(entry.kind) && typeof entry.id === 'string' && entry.payload !== undefined;
}

function isSavedResponse(response: SavedResponse): boolean {
  return Number.isFinite(response.sequence + response.characterCount) && 'data' in response;
}

/** A draft that holds a full tax ID stays in memory only. */
function omitFullTaxIds(preferences: PreferenceValues): PreferenceValues {
  return Object.fromEntries(
    Object.entries(preferences).filter(([, value]) => !findFullTaxIdPath(value)),
  );
}

function didSucceed(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Everything that the app keeps on the device except the token. Operations run one at a time. */
export class DeviceStorage {
  private readonly session: RecordStorage<Profile>;
  private member: MemberStorage | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {
    this.session = new RecordStorage(
      storage,
      SESSION_PREFIX,
      (profile: Profile) => 'uid' in profile.member && 'timeZone' in profile.firm,
    );
  }

  loadProfile(): Promise<Profile | undefined> {
    return this.schedule(async () => (await this.session.load()).records.profile);
  }

  /** Loads the data of the member with `uid`, and directs later saves to that member's keys. */
  openMember(uid: string): Promise<MemberData> {
    return this.schedule(async () => {
      const member: MemberStorage = {
        uid,
        cache: new RecordStorage(this.storage, `${CACHE_PREFIX}${uid}/`, isSavedResponse),
        queue: new RecordStorage(this.storage, `${QUEUE_PREFIX}${uid}/`, isQueueEntry),
        preferences: new RecordStorage(this.storage, `${PREFERENCES_PREFIX}${uid}/`),
      };
      this.member = member;
      const [cache, queue, preferences] = await Promise.all([
        member.cache.load(),
        member.queue.load(),
        member.preferences.load(),
      ]);
      if (!cache.isComplete) await didSucceed(member.cache.clear());
      return {
        responses: cache.isComplete ? cache.records : {},
        entries: Object.values(queue.records),
        isQueueComplete: queue.isComplete,
        preferences: preferences.records,
      };
    });
  }

  /** The cache is saved first: a write's result must be stored before its entry is deleted. */
  save(state: RootState): Promise<SaveResult> {
    return this.schedule(async () => {
      const { member } = this;
      const { profile } = state.session;
      if (member === null || member.uid !== profile?.member.uid) {
        return { isQueueSaved: false, isComplete: false };
      }
      const entries = Object.fromEntries(
        state.writeQueue.entries.map((entry) => [entry.id, entry]),
      );
      const results = [
        await didSucceed(this.session.save({ profile })),
        await didSucceed(member.preferences.save(omitFullTaxIds(state.preferences))),
        await didSucceed(member.cache.save(state.responseCache)),
      ];
      const isQueueSaved = await didSucceed(member.queue.save(entries));
      return { isQueueSaved, isComplete: isQueueSaved && results.every(Boolean) };
    });
  }

  /** Deletes the profile and every cache. Queues and preferences wait for their member. */
  closeMember(): Promise<void> {
    return this.schedule(async () => {
      this.member = null;
      await this.session.clear();
      await new RecordStorage(this.storage, CACHE_PREFIX).clear();
    });
  }

  /** Deletes the queue and the preferences of the member with `uid`. */
  eraseMember(uid: string): Promise<void> {
    return this.schedule(async () => {
      for (const prefix of [QUEUE_PREFIX, PREFERENCES_PREFIX]) {
        await new RecordStorage(this.storage, `${prefix}${uid}/`).clear();
      }
    });
  }

  private schedule<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
