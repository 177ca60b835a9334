import type { Schemas } from '../api/types';
import { api, JOB_DEPENDENT_TAGS } from './base';
import { fetchAllPages } from './fetchAllPages';

export type Schedule = Schemas['ScheduleRead'];
export type ScheduleSummary = Omit<Schedule, 'steps'>;
export type ScheduleUpdate = Schemas['ScheduleUpdate'];
export type Frequency = Schemas['Frequency'];
export type Period = Schemas['PeriodRead'];

export type ScheduleFilters = Partial<Record<'clientId' | 'assigneeUid' | 'reviewerUid', string>>;

/** Leaves room for the period within the length limit of a job title. */
export const MAX_SCHEDULE_NAME_LENGTH = 180;

const schedulesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSchedules: build.query<ScheduleSummary[], ScheduleFilters>({
      async queryFn(params, _api, _options, sendRequest) {
        const result = await fetchAllPages<Schedule>(sendRequest, '/schedules', params);
        // The steps would be most of the saved response, and no list shows them.
        return result.error ? result : { data: result.data.map(({ steps, ...rest }) => rest) };
      },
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
  useGetSchedulesQuery,
  useGetScheduleQuery,
  usePreviewScheduleQuery,
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
} = schedulesApi;
