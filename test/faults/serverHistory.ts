import type { AxiosInstance } from 'axios';

import type { Client, Job, JobNote, Page, Schemas, TimeEntry } from '../../src/api/types';

export interface ServerHistory {
  jobs: Job[];
  clients: Client[];
  /** The time at which the server applied each marker, once for each time that it did. */
  timesByMarker: Map<string, string[]>;
}

async function fetchAll<Item>(client: AxiosInstance, url: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = (await client.get(url, { params: { cursor, limit: 200 } })).data;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export function fetchMessages(client: AxiosInstance, threadId: string) {
  return fetchAll<Schemas['MessageRead']>(client, `/threads/${threadId}/messages`);
}

export async function fetchServerHistory(
  client: AxiosInstance,
  threadId: string,
): Promise<ServerHistory> {
  const timesByMarker = new Map<string, string[]>();
  const record = (marker: string, time: string) =>
    timesByMarker.set(marker, [...(timesByMarker.get(marker) ?? []), time]);

  const clients = await fetchAll<Client>(client, '/clients');
  clients.forEach(({ name, createdAt }) => record(name, createdAt));
  const jobs = await fetchAll<Job>(client, '/jobs');
  for (const job of jobs) {
    record(job.title, job.createdAt);
    const notes = await fetchAll<JobNote>(client, `/jobs/${job.id}/notes`);
    notes.forEach(({ body, createdAt }) => record(body, createdAt));
    const timeEntries = await fetchAll<TimeEntry>(client, `/jobs/${job.id}/time-entries`);
    timeEntries.forEach(({ note, createdAt }) => record(note, createdAt));
    const activity = await fetchAll<Schemas['ActivityRead']>(client, `/jobs/${job.id}/activity`);
    for (const { details, createdAt } of activity) {
      if (details.type === 'dueDateChanged') record(String(details.current), createdAt);
    }
  }
  for (const id of [threadId, ...jobs.map((job) => job.threadId)]) {
    (await fetchMessages(client, id)).forEach(({ body, sentAt }) => record(body, sentAt));
  }
  return { jobs, clients, timesByMarker };
}
