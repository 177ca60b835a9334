import { randomInt } from 'node:crypto';

import { getVariable } from './environment';

/** Calls the API, as a member when it has a token. A status other than 2xx throws. */
export class ApiClient {
  private readonly headers: Record<string, string> = {
    'Content-Type': 'application/json',
    // Each client stands for its own device. The API limits the firms created from one address.
    'X-Forwarded-For': `192.0.2.${randomInt(1, 255)}`,
  };

  constructor(readonly token?: string) {
    if (token) this.headers.Authorization = `Bearer ${token}`;
  }

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(getVariable('E2E_PROXY_URL') + path, {
      method,
      headers: this.headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
