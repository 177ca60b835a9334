import type { AxiosResponse } from 'axios';

import { createHttpClient, sendHttpRequest } from './httpClient';

function sendWithResponse(response: Partial<AxiosResponse>) {
  const httpClient = createHttpClient('https://api.example.com');
  httpClient.defaults.adapter = async (config) => ({
    ...{ status: 200, statusText: '', data: '', headers: {}, config },
    ...response,
  });
  return sendHttpRequest(httpClient, { url: '/jobs', responseType: 'text' });
}

it('repeats the name of a list parameter and leaves out null', () => {
  const params = { status: ['inReview', 'complete'], cursor: null };

  expect(createHttpClient('https://api.example.com').getUri({ url: '/jobs', params })).toBe(
    'https://api.example.com/jobs?status=inReview&status=complete',
  );
});

it('reads the error code of a text response', async () => {
  const result = await sendWithResponse({ status: 403, data: '{"code":"admin_required"}' });

  expect(result.error).toMatchObject({ status: 403, code: 'admin_required', fieldErrors: [] });
});

it("keeps the status of a proxy's error page", async () => {
  const result = await sendWithResponse({ status: 502, data: '<h1>Bad Gateway</h1>' });

  expect(result.error?.status).toBe(502);
});

it('treats a Wi-Fi sign-in page as no response', async () => {
  const result = await sendWithResponse({
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });

  expect(result.error).toMatchObject({ status: null, code: 'no_response' });
});
