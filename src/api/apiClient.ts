import {sessionSchema, type Session} from '@keelmark/core';
import axios from 'axios';
import type {z} from 'zod';

import {reportReachability} from '@store/connectivityStore';

import {hasErrorCode, RequestError} from './requestError';
import {assertEmptyResponse, parseResponse, type RawResponse} from './responses';

export const REQUEST_TIMEOUT_MS = 20_000;

export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

export interface TaggedBody<Body> {
  body: Body;
  etag: string | undefined;
}

interface ClientOptions {
  tokens?: Tokens;
  /** Aborting cancels every request of this client. */
  signal?: AbortSignal;
  onSessionRefreshed?: (session: Session) => void;
  onSessionExpired?: () => void;
}

/** Updates the connectivity store with the outcome of `request`. */
async function trackReachability<Result>(request: Promise<Result>): Promise<Result> {
  try {
    const result = await request;
    reportReachability(true);
    return result;
  } catch (error) {
    if (error instanceof RequestError && error.code !== 'cancelled') {
      reportReachability(error.code !== 'offline');
    }
    throw error;
  }
}

/** Every method rejects with a `RequestError`. */
export class ApiClient {
  private tokens: Tokens | undefined;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    readonly baseUrl: string,
    private readonly options: ClientOptions = {},
  ) {
    this.tokens = options.tokens;
  }

  request<Body>(
    method: Method,
    path: string,
    schema: z.ZodType<Body>,
    input?: object,
  ): Promise<Body> {
    return this.runRequest(async headers =>
      parseResponse(await this.send(method, path, headers, input), schema),
    );
  }

  /** For routes that answer with no body. */
  execute(method: Method, path: string, input?: object): Promise<void> {
    return this.runRequest(async headers =>
      assertEmptyResponse(await this.send(method, path, headers, input)),
    );
  }

  /** Updates the connectivity store with the outcome, as every request does. */
  probeServer(): Promise<void> {
    return this.execute('GET', '/health');
  }

  /** A conditional GET, which resolves to `cached` itself when the server reports no change. */
  revalidate<Body>(
    path: string,
    schema: z.ZodType<Body>,
    cached: TaggedBody<Body> | undefined,
  ): Promise<TaggedBody<Body>> {
    return this.runRequest(async headers => {
      const response = await this.send(
        'GET',
        path,
        cached?.etag ? {...headers, 'If-None-Match': cached.etag} : headers,
      );
      return cached && response.status === 304
        ? cached
        : {body: parseResponse(response, schema), etag: response.etag};
    });
  }

  /** Runs `attempt` with the bearer token, and once more after a refresh if the token is refused. */
  async runAuthorized<Result>(attempt: (headers: Headers) => Promise<Result>): Promise<Result> {
    const usedTokens = this.tokens;
    try {
      return await attempt(this.getAuthorizationHeaders());
    } catch (error) {
      if (!usedTokens || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      // Another request may have refreshed while this one was in flight.
      if (this.tokens === usedTokens) {
        this.pendingRefresh ??= this.refreshSession(usedTokens);
        await this.pendingRefresh;
      }
      return attempt(this.getAuthorizationHeaders());
    }
  }

  private runRequest<Result>(attempt: (headers: Headers) => Promise<Result>): Promise<Result> {
    return this.runAuthorized(headers => trackReachability(attempt(headers)));
  }

  private getAuthorizationHeaders(): Headers {
    return this.tokens ? {Authorization: `Bearer ${this.tokens.accessToken}`} : {};
  }

  private async refreshSession({refreshToken}: Tokens): Promise<void> {
    try {
      const session = await trackReachability(
        this.send('POST', '/auth/refresh', {}, {refreshToken}).then(response =>
          parseResponse(response, sessionSchema),
        ),
      );
      if (this.options.signal?.aborted) {
        throw new RequestError('cancelled', 'The session ended during the token refresh');
      }
      this.tokens = session;
      this.options.onSessionRefreshed?.(session);
    } catch (error) {
      // Only the API's own refusal ends a session. Any other failure leaves the tokens usable.
      if (hasErrorCode(error, 'unauthenticated')) {
        this.options.onSessionExpired?.();
      }
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }

  private async send(
    method: Method,
    path: string,
    headers: Headers,
    input?: object,
  ): Promise<RawResponse & {etag: string | undefined}> {
    try {
      const response = await axios.request<string>({
        method,
        url: this.baseUrl + path,
        headers,
        // Without a body, Android labels a POST as a form, which the API refuses.
        data: method === 'POST' ? (input ?? {}) : input,
        signal: this.options.signal,
        timeout: REQUEST_TIMEOUT_MS,
        responseType: 'text',
        validateStatus: null,
      });
      return {
        status: response.status,
        body: response.data,
        etag: response.headers.etag as string | undefined,
      };
    } catch (error) {
      throw new RequestError(
        axios.isCancel(error) ? 'cancelled' : 'offline',
        `${method} ${path} failed: ${String(error)}`,
      );
    }
  }
}
