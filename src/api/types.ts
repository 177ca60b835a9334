import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type ListFilters<Path extends '/jobs' | '/clients'> = Omit<
  NonNullable<paths[Path]['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

export type Member = Schemas['MemberRead'];
/** The signed-in member, with the settings that only they see. */
export type SignedInMember = Schemas['ProfileRead'];
export type Firm = Schemas['FirmRead'];
export type Job = Schemas['JobRead'];
export type Step = Schemas['StepRead'];
export type JobStatus = Schemas['JobStatus'];
export type JobType = Schemas['JobType'];
export type JobFilters = ListFilters<'/jobs'>;
export type JobNote = Schemas['NoteRead'];
export type Client = Schemas['ClientRead'];
export type ClientFilters = ListFilters<'/clients'>;
export type TimeEntry = Schemas['TimeEntryRead'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CountedPage<Item> extends Page<Item> {
  totalCount: number;
}
