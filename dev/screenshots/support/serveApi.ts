import type {Page} from '@playwright/test';
import {AxiosHeaders, isAxiosError} from 'axios';

import type {InMemoryApi} from '../../api/InMemoryApi';

const API_PATH = '/in-memory-api';

/** Answers the requests of `page` from `api`, which runs in the test's process. */
export const serveApi = async (page: Page, api: InMemoryApi): Promise<void> => {
  await page.route(`${API_PATH}/**`, async (route, request) => {
    const {pathname, searchParams} = new URL(request.url());
    const response = await api
      .httpAdapter({
        method: request.method(),
        url: pathname.replace(API_PATH, ''),
        params: parseParams(searchParams),
        data: request.headers()['content-type']?.includes('json')
          ? request.postData()
          : undefined,
        headers: new AxiosHeaders(request.headers()),
      })
      .catch(error => {
        if (isAxiosError(error)) {
          return error.response;
        }
        throw error;
      });
    await (response
      ? route.fulfill({status: response.status, body: response.data})
      : route.abort());
  });
};

/** The route handlers expect integer parameters as numbers. */
const parseParams = (
  searchParams: URLSearchParams,
): Record<string, string | number> =>
  Object.fromEntries(
    [...searchParams].map(([name, value]) => [
      name,
      /^\d+$/.test(value) ? Number(value) : value,
    ]),
  );
