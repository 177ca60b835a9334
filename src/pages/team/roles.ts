import type { Schemas } from '../../api/types';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  admin: 'Admin',
  staff: 'Staff',
  client: 'Client',
};

export const ROLE_DESCRIPTIONS = {
  admin: 'Also runs the team, templates and reports',
  staff: 'Works on all the firm’s jobs, clients and messages',
} as const;
