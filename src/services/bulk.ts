import type { Schemas } from '../api/types';
import { api, JOB_DEPENDENT_TAGS } from './base';

export type JobChange = Schemas['BulkJobUpdate']['change'];

export type BulkRequest =
  | { url: '/jobs/bulk'; data: Schemas['BulkJobCreate'] }
  | { url: '/jobs/bulk/roll-forward'; data: Schemas['RollForwardRequest'] }
  | { url: '/jobs/bulk/update'; data: Schemas['BulkJobUpdate'] };

export type SkippedItem = Schemas['SkippedClient'] | Schemas['SkippedJob'];

export interface BulkResult {
  jobCount: number;
  /** The recurring jobs that change hands together with the jobs. */
  scheduleCount: number;
  /** The jobs whose assignee and reviewer become the same person. */
  selfReviewCount: number;
  skipped: SkippedItem[];
}

/** The server's limit for the rows of one action. */
export const MAX_ROW_COUNT = 5000;

interface ConfirmedRequest {
  request: BulkRequest;
  /** The count of the dry run. The server refuses any other with `count_changed`. */
  expectedCount: number | undefined;
  idempotencyKey: string;
}

function toBulkResult(
  response: Schemas['BulkCreateResult'] | Schemas['BulkUpdateResult'],
): BulkResult {
  if ('createdCount' in response) {
    const { createdCount: jobCount, skipped } = response;
    return { jobCount, scheduleCount: 0, selfReviewCount: 0, skipped };
  }
  const { updatedCount: jobCount, ...result } = response;
  return { ...result, jobCount };
}

const bulkApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewBulkAction: build.query<BulkResult, BulkRequest>({
      query: ({ url, data }) => ({ url, method: 'POST', data: { ...data, dryRun: true } }),
      transformResponse: toBulkResult,
      keepUnusedDataFor: 0,
      extraOptions: { isSaved: false },
    }),
    runBulkAction: build.mutation<BulkResult, ConfirmedRequest>({
      query: ({ request, expectedCount, idempotencyKey }) => ({
        url: request.url,
        data: { ...request.data, expectedCount },
        method: 'POST',
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      transformResponse: toBulkResult,
      invalidatesTags: [...JOB_DEPENDENT_TAGS, 'Schedule'],
    }),
  }),
});

export const { usePreviewBulkActionQuery, useRunBulkActionMutation } = bulkApi;
