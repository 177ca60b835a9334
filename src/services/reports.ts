import type { Schemas } from '../api/types';
import { api } from './base';

export type JobReport = Schemas['JobReportRead'];
export type HoursReport = Schemas['HoursReportRead'];
export type MemberWorkload = Schemas['MemberWorkloadRead'];

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getJobReport: build.query<JobReport, void>({
      query: () => ({ url: '/reports/jobs' }),
      providesTags: ['Report'],
    }),
    getHoursReport: build.query<HoursReport, string>({
      query: (month) => ({ url: '/reports/hours', params: { month } }),
      providesTags: ['Report'],
    }),
    getWorkloadReport: build.query<Schemas['WorkloadReportRead'], void>({
      query: () => ({ url: '/reports/workload' }),
      providesTags: ['Report'],
    }),
  }),
});

export const { useGetJobReportQuery, useGetHoursReportQuery, useGetWorkloadReportQuery } =
  reportsApi;
