import { randomUUID } from 'node:crypto';

import type { Client, Job } from '../../src/api/types';
import { addDays, getYear } from '../../src/domain/calendarDate';
import { clientSelectors } from '../../src/offline/clients/clientSelectors';
import { createClient, updateClient } from '../../src/offline/clients/clientWrites';
import type { ItemSelectors } from '../../src/offline/createItemSelectors';
import { jobSelectors } from '../../src/offline/jobs/jobSelectors';
import { addJobNote, createJob, setStepDone, updateJob } from '../../src/offline/jobs/jobWrites';
import { mergeList, UNLOADED_LIST } from '../../src/offline/mergeList';
import { sendMessage } from '../../src/offline/messages/messageWrites';
import { enqueueWrite } from '../../src/offline/queueThunks';
import { logTime } from '../../src/offline/timeEntries/timeEntryWrites';
import type { WriteDefinition } from '../../src/offline/writeDefinition';
import type { Random } from './random';
import type { SimulatedDevice } from './SimulatedDevice';

export interface RecordedWrite {
  entryId: string;
  kind: string;
  /** A value that only this write puts in the server's history. */
  marker?: string;
}

// Both lists stay within their first page, which is all that a device refetches by itself.
const MAX_CREATION_COUNT = 40;

const STEPS = [
  { title: 'Collect documents', needsReview: false },
  { title: 'Prepare return', needsReview: false },
  { title: 'Review return', needsReview: true },
];

/** Returns every item that `device` would show. */
export function getShownItems<Item extends Job | Client>(
  device: SimulatedDevice,
  selectors: ItemSelectors<Item>,
) {
  const overlay = selectors.selectOverlay(device.store.getState());
  return mergeList<Item>(UNLOADED_LIST, overlay, {
    matches: () => true,
    compare: (a, b) => a.id.localeCompare(b.id),
  }).items;
}

export class RandomWriter {
  private writeCount = 0;
  private jobCount = 0;
  private clientCount = 0;

  constructor(
    private readonly random: Random,
    private readonly uids: [assigneeUid: string, reviewerUid: string],
  ) {}

  /** Queues one write to something that `device` shows. Some break the job rules on purpose. */
  async write(device: SimulatedDevice): Promise<RecordedWrite> {
    const { random } = this;
    this.writeCount += 1;
    const id = randomUUID();
    const marker = `Write ${this.writeCount}`;
    const { today } = device.store.getState().session;
    const job: Job | undefined = random.pick(getShownItems(device, jobSelectors));
    const client: Client | undefined = random.pick(getShownItems(device, clientSelectors));
    const enqueue = async <Payload>(
      definition: WriteDefinition<Payload>,
      payload: Payload,
      marker?: string,
    ) => ({
      entryId: await device.store.dispatch(enqueueWrite(definition, payload)),
      kind: definition.kind,
      marker,
    });

    if (this.clientCount < MAX_CREATION_COUNT && (!client || random.drawBoolean(3))) {
      this.clientCount += 1;
      const body = { id, threadId: randomUUID(), name: marker, kind: 'business' as const };
      return enqueue(createClient, { body }, marker);
    }
    if (client && this.jobCount < MAX_CREATION_COUNT && (!job || random.drawBoolean(3))) {
      this.jobCount += 1;
      const [assigneeUid, reviewerUid] = this.uids;
      const body = {
        ...{ id, threadId: randomUUID(), stepIds: STEPS.map(() => randomUUID()) },
        ...{ clientId: client.id, assigneeUid, reviewerUid, title: marker, dueDate: today },
        jobType: 'businessReturn' as const,
        taxYear: getYear(today),
      };
      const creation = {
        body,
        steps: STEPS,
        clientName: client.name,
        clientThreadId: client.threadId,
      };
      return enqueue(createJob, creation, marker);
    }
    if (!job || !client || random.drawBoolean(20)) {
      const threadId = job && random.drawBoolean(50) ? job.threadId : device.threadId;
      return enqueue(sendMessage, { id, threadId, body: marker }, marker);
    }
    const dueDate = addDays('2040-01-01', this.writeCount);
    const minutes = 1 + random.drawInteger(120);
    const stepId = random.pick(job.steps).id;
    const status = random.pick(['inProgress', 'notStarted'] as const);
    return random.pick([
      () => enqueue(addJobNote, { job, id, body: marker }, marker),
      () => enqueue(logTime, { job, id, minutes, note: marker, date: today }, marker),
      () => enqueue(updateJob, { job, changes: { dueDate } }, dueDate),
      () => enqueue(updateJob, { job, changes: { status } }),
      () => enqueue(setStepDone, { job, stepId, done: true }),
      () => enqueue(setStepDone, { job, stepId, done: random.drawBoolean(50) }),
      () => enqueue(updateClient, { client, changes: { email: `client-${minutes}@example.com` } }),
    ])();
  }
}
