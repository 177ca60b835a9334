import type { Member } from '../../api/types';
import type { Thread } from '../../services/threads';
import type { Tone } from '../../theme/theme';

/** Who reads what the member writes in a thread, and how the screen says so. */
export interface Audience {
  type: 'team' | 'client' | 'firm';
  tone: Tone;
  subtitle: string;
  /** Shown over the composer. */
  reminder?: string;
  placeholder: string;
  emptyMessage: string;
}

export function getAudience(thread: Thread, member: Member): Audience {
  if (member.role === 'client') {
    return {
      type: 'firm',
      tone: 'accent',
      subtitle: 'You and the firm can see this thread',
      placeholder: 'Message the firm',
      emptyMessage: 'Ask a question or send an update, and the firm will answer here.',
    };
  }
  if (thread.kind === 'internal') {
    return {
      type: 'team',
      tone: 'info',
      subtitle: ['Staff only', thread.clientName].filter(Boolean).join(' · '),
      reminder: 'Internal. Clients can’t see this.',
      placeholder: 'Message the team',
      emptyMessage: 'All staff can read this thread. Type @ to bring in a colleague.',
    };
  }
  return {
    type: 'client',
    tone: 'accent',
    subtitle: 'The client can see this thread',
    reminder: thread.hasPortalMember
      ? `Visible to ${thread.title}`
      : 'Visible to the client once they join the portal',
    placeholder: 'Message the client',
    emptyMessage: 'Write to the client, or send a request for something you need.',
  };
}
