import type { Page, Schemas } from '../api/types';
import { api, JOB_DEPENDENT_TAGS } from './base';

export type Schedule = Schemas['ScheduleRead'];
export type ScheduleUpdate = Schemas['ScheduleUpdate'];
export type Frequency = Schemas['Frequency'];
export type Period = Schemas['PeriodRead'];

/** Leaves room for the period within the length limit of a job title. */
export const MAX_SCHEDULE_NAME_LENGTH = 180;
const MAX_PAGE_SIZE = 200;

const schedulesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClientSchedules: build.query<Schedule[], string>({
      query: (clientId) => ({ url: '/schedules', params: { clientId, limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Schedule>) => page.items,
      // Archiving a client pauses its schedules.
      providesTags: ['Schedule', 'Client'],
    }),
    getSchedule: build.query<Schedule, string>({
      query: (scheduleId) => ({ url: `/schedules/${scheduleId}` }),
      providesTags: ['Schedule', 'Client'],
    }),
    previewSchedule: build.query<Schemas['SchedulePreview'], Schemas['SchedulePreviewRequest']>({
      query: (data) => ({ url: '/schedules/preview', method: 'POST', data }),
      extraOptions: { isSaved: false },
    }),
    // `data.id` is the first job's id, so a repeat after a lost response cannot add a schedule.
    createSchedule: build.mutation<
      Schemas['ScheduleCreationResult'],
      Schemas['ScheduleCreate'] & { id: string }
    >({
      query: (data) => ({
        url: '/schedules',
        method: 'POST',
        data,
        headers: { 'Idempotency-Key': data.id },
      }),
      invalidatesTags: [...JOB_DEPENDENT_TAGS, 'Schedule'],
    }),
    updateSchedule: build.mutation<Schedule, { id: string; changes: ScheduleUpdate }>({
      query: ({ id, changes }) => ({ url: `/schedules/${id}`, method: 'PATCH', data: changes }),
      invalidatesTags: [...JOB_DEPENDENT_TAGS, 'Schedule'],
    }),
  }),
});

export const {
  useGetClientSchedulesQuery,
  useGetScheduleQuery,
  usePreviewScheduleQuery,
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
} = schedulesApi;
