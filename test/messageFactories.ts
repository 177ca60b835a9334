import { createId } from '../src/domain/ids';
import type { Message } from '../src/services/messageHistory';
import type { ClientRequest } from '../src/services/requests';
import type { Thread } from '../src/services/threads';
import { buildMember, FIRM_ID, NOW } from './factories';

export const THREAD_ID = '00000000-0000-4000-8000-0000000000b1';
const CLIENT_ID = '00000000-0000-4000-8000-0000000000c1';
export const OTHER_UID = '00000000-0000-4000-8000-0000000000d1';

export function buildPortalMember() {
  return buildMember({ role: 'client', clientId: CLIENT_ID, displayName: 'Jo Harper' });
}

export function buildThread(fields: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    firmId: FIRM_ID,
    kind: 'client',
    clientId: CLIENT_ID,
    jobId: null,
    title: 'Harbor Light Bakery',
    clientName: 'Harbor Light Bakery',
    memberUids: [],
    hasPortalMember: true,
    lastMessageAt: null,
    lastMessage: null,
    lastSequence: 0,
    lastReadSequence: 0,
    unreadCount: 0,
    ...fields,
  };
}

export function buildMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    kind: 'text',
    authorUid: OTHER_UID,
    authorName: 'Jo Harper',
    body: `Message ${sequence}`,
    sentAt: NOW,
    request: null,
    ...fields,
  };
}

export function buildRequest(fields: Partial<ClientRequest> = {}): ClientRequest {
  return {
    id: createId(),
    threadId: THREAD_ID,
    clientId: CLIENT_ID,
    clientName: 'Harbor Light Bakery',
    jobId: null,
    jobTitle: null,
    authorUid: OTHER_UID,
    authorName: 'Maya Chen',
    question: 'When did you buy the oven?',
    dueDate: null,
    state: 'open',
    answer: null,
    answeredAt: null,
    answeredBy: null,
    answeredByName: null,
    answeredByPhone: false,
    createdAt: NOW,
    ...fields,
  };
}
