import type { Page, Schemas } from '../api/types';
import { api } from './base';

export type Template = Schemas['TemplateRead'];

/** The server's limit per firm, so one page holds every template. */
const MAX_TEMPLATE_COUNT = 200;

const templatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTemplates: build.query<Template[], void>({
      query: () => ({ url: '/templates', params: { limit: MAX_TEMPLATE_COUNT } }),
      transformResponse: (page: Page<Template>) => page.items,
      providesTags: ['Template'],
    }),
    createTemplate: build.mutation<Template, Schemas['TemplateCreate']>({
      query: (data) => ({ url: '/templates', method: 'POST', data }),
      invalidatesTags: ['Template'],
    }),
    updateTemplate: build.mutation<Template, { id: string; changes: Schemas['TemplateUpdate'] }>({
      query: ({ id, changes }) => ({ url: `/templates/${id}`, method: 'PATCH', data: changes }),
      invalidatesTags: ['Template'],
    }),
    deleteTemplate: build.mutation<void, string>({
      query: (id) => ({ url: `/templates/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Template'],
    }),
  }),
});

export const {
  useGetTemplatesQuery,
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  useDeleteTemplateMutation,
} = templatesApi;
