import axios, {type AxiosAdapter, type AxiosInstance} from 'axios';

import type {KeyValueStorage} from '../services/KeyValueStorage';

interface HttpClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  keystore: KeyValueStorage;
}

export const ACCESS_TOKEN_KEY = 'accessToken';

const REQUEST_TIMEOUT_MS = 10_000;

export const readAuthorizationHeader = async (
  keystore: KeyValueStorage,
): Promise<string | undefined> => {
  const accessToken = await keystore.getItem(ACCESS_TOKEN_KEY);
  return accessToken ? `Bearer ${accessToken}` : undefined;
};

export const createHttpClient = ({
  apiUrl,
  httpAdapter,
  keystore,
}: HttpClientOptions): AxiosInstance => {
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  httpClient.interceptors.request.use(async request => {
    request.headers.Authorization ??= await readAuthorizationHeader(keystore);
    return request;
  });
  return httpClient;
};
