import type { Schemas } from '../api/types';
import { api } from './base';

export type Dashboard = Schemas['DashboardRead'];
export type DashboardScope = Schemas['DashboardScope'];

export const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, DashboardScope>({
      query: (scope) => ({ url: '/dashboard', params: { scope } }),
      providesTags: ['Dashboard'],
    }),
  }),
});

export const { useGetDashboardQuery } = dashboardApi;
