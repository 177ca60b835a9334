import { randomBytes } from 'node:crypto';

import type { components } from '../../src/api/schema';
import { ApiClient } from './ApiClient';
import { TIME_ZONE } from './config';
import { getDateFromToday } from './dates';
import { waitForCode } from './mail';

export type Schemas = components['schemas'];

export interface Credentials {
  email: string;
  password: string;
}

export interface TestMember extends Credentials {
  uid: string;
  displayName: string;
  api: ApiClient;
}

interface SessionResponse {
  token: string;
  member: { uid: string; displayName: string; email: string };
}

const PASSWORD = 'correct horse #1';

export const THREE_STEPS = [
  { title: 'Collect documents', needsReview: false },
  { title: 'Prepare return', needsReview: false },
  { title: 'Review return', needsReview: true },
];

/** An email address belongs to one member in the whole database. */
export function createEmailAddress(): string {
  return `member-${randomBytes(5).toString('hex')}@example.com`;
}

async function startSession(path: string, body: object, password: string): Promise<TestMember> {
  const { token, member } = await new ApiClient().post<SessionResponse>(path, body);
  return { ...member, password, api: new ApiClient(token) };
}

export function signInToApi({ email, password }: Credentials): Promise<TestMember> {
  return startSession('/auth/login', { email, password }, password);
}

/** A new firm, filled through the API as its admin. */
export class TestFirm {
  private constructor(readonly admin: TestMember) {}

  static async create(): Promise<TestFirm> {
    const owner = { displayName: 'Dan Okafor', email: createEmailAddress(), password: PASSWORD };
    const body = { name: 'Okafor & Chen CPAs', timeZone: TIME_ZONE, owner };
    return new TestFirm(await startSession('/firms', body, PASSWORD));
  }

  /** Invites a member and accepts the emailed code. A `clientId` makes it a portal login. */
  async addMember(displayName: string, clientId?: string): Promise<TestMember> {
    const email = createEmailAddress();
    await this.admin.api.post('/invites', { email, role: clientId ? 'client' : 'staff', clientId });
    const body = { code: await waitForCode(email), password: PASSWORD, displayName };
    return startSession('/invites/accept', body, PASSWORD);
  }

  createClient(fields: object = {}): Promise<Schemas['ClientRead']> {
    return this.admin.api.post('/clients', {
      name: 'Elena Vasquez',
      kind: 'individual',
      ...fields,
    });
  }

  createTemplate(fields: object = {}): Promise<Schemas['TemplateRead']> {
    return this.admin.api.post('/templates', {
      name: 'Three steps',
      jobType: 'individualReturn',
      steps: THREE_STEPS,
      ...fields,
    });
  }

  /** Defaults: a new client, THREE_STEPS, the admin as assignee and reviewer, due in 14 days. */
  async createJob(fields: Record<string, unknown> = {}): Promise<Schemas['JobRead']> {
    return this.admin.api.post('/jobs', {
      clientId: 'clientId' in fields ? fields.clientId : (await this.createClient()).id,
      templateId: fields.templateId ?? (await this.createTemplate()).id,
      jobType: 'individualReturn',
      taxYear: Number(getDateFromToday(0).slice(0, 4)) - 1,
      assigneeUid: this.admin.uid,
      reviewerUid: this.admin.uid,
      dueDate: getDateFromToday(14),
      ...fields,
    });
  }
}
