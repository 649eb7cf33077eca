/** A minimal client of the Keelmark API for data loaders, tests and benchmarks. */
export class HttpClient {
  constructor(
    readonly baseUrl: string,
    readonly accessToken?: string,
  ) {}

  /** Sends `body` as multipart when it is `FormData` and as JSON otherwise. Accepts any status. */
  send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(this.accessToken && {authorization: `Bearer ${this.accessToken}`}),
        ...headers,
      },
    });
  }

  /** Resolves to the parsed response body, and rejects unless the status is 2xx. */
  async request<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text === '' ? undefined : JSON.parse(text)) as Body;
  }

  get<Body>(path: string): Promise<Body> {
    return this.request('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<Body> {
    return this.request('POST', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<undefined> {
    return this.request('DELETE', path);
  }
}

/** Builds a multipart body from the defined `fields` and, when given, a part named `file`. */
export function createFormData(
  fields: Record<string, string | undefined>,
  file?: Uint8Array,
): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.set(name, value);
    }
  }
  if (file) {
    formData.set('file', new Blob([new Uint8Array(file)]), 'upload');
  }
  return formData;
}
