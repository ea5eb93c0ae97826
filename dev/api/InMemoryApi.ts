import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import {type ApiRecords, createRecords} from './records';
import {Refusal} from './route';
import {routes} from './routes';

export const FAILURE_MODES = [
  'none',
  'offline',
  'lostResponse',
  'serverError',
  'unauthorized',
] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export interface ReceivedRequest {
  route: string;
  id: string;
  body: unknown;
  params: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

/**
 * Serves the therapist routes from records in memory. It has none of the server's business rules:
 * set `refusals` to see how the app handles them.
 */
export class InMemoryApi {
  delayMs = 0;
  failureMode: FailureMode = 'none';
  /** Refusals by route, such as `POST /memberships`. */
  readonly refusals = new Map<string, Refusal>();
  /** Routes that never respond, for loading and busy states. */
  readonly pendingRoutes = new Set<string>();
  readonly records: ApiRecords;
  private readonly requests: ReceivedRequest[] = [];
  private readonly listeners = new Set<(request: ReceivedRequest) => void>();

  constructor(records: ApiRecords = createRecords()) {
    this.records = records;
  }

  getRequests(route: string): ReceivedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Calls `listener` after each handled request. Returns a function that removes it. */
  addRequestListener(listener: (request: ReceivedRequest) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (this.failureMode === 'offline') {
      throw networkError;
    }

    const request = parseRequest(config);
    if (this.pendingRoutes.has(request.route)) {
      return new Promise(() => {});
    }
    const {status, body} = this.handleRequest(request);
    this.listeners.forEach(listener => listener(request));
    if (this.failureMode === 'lostResponse') {
      throw networkError;
    }
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: {},
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  private handleRequest(request: ReceivedRequest): {
    status: number;
    body: unknown;
  } {
    this.requests.push(request);
    const handler = routes[request.route];
    const refusal = this.getConfiguredRefusal(request.route);
    if (refusal || !handler) {
      return refusal ?? new Refusal(404, 'not_found');
    }
    try {
      // Each handler declares the types of its own body and parameters.
      const body = handler({...request, records: this.records} as never);
      return body === undefined ? {status: 204, body: ''} : {status: 200, body};
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    }
  }

  private getConfiguredRefusal(route: string): Refusal | undefined {
    switch (this.failureMode) {
      case 'serverError':
        return new Refusal(500, 'server_error');
      case 'unauthorized':
        return new Refusal(401, 'not_authenticated');
      default:
        return this.refusals.get(route);
    }
  }
}

const parseRequest = ({
  method = '',
  url = '',
  data,
  params = {},
  headers,
}: InternalAxiosRequestConfig): ReceivedRequest => {
  const literalRoute = `${method.toUpperCase()} ${url}`;
  const idIndex = literalRoute.lastIndexOf('/') + 1;
  return {
    route:
      literalRoute in routes
        ? literalRoute
        : `${literalRoute.slice(0, idIndex)}{id}`,
    id: literalRoute.slice(idIndex),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    params,
    headers,
  };
};
