import {createAction} from '@reduxjs/toolkit';
import type {BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {type AxiosInstance, type AxiosRequestConfig, isAxiosError} from 'axios';

import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {PhotoPicker} from '../services/PhotoPicker';
import {
  isRequestError,
  NO_CONNECTION,
  type RequestError,
} from '../utils/requestErrors';
import {readAuthorizationHeader} from './httpClient';

/** What the endpoints read from the store's extra argument. */
export interface ApiDependencies {
  services: {keystore: KeyValueStorage; photoPicker: PhotoPicker};
  httpClient: AxiosInstance;
}

export interface ApiRequest extends Omit<AxiosRequestConfig, 'data'> {
  body?: unknown;
}

interface ResponseMeta {
  status: number;
  etag?: string;
}

export const accessTokenRejected = createAction('session/accessTokenRejected');

export const baseQuery: BaseQueryFn<
  ApiRequest,
  unknown,
  RequestError,
  object,
  ResponseMeta
> = async ({body, ...request}, {dispatch, extra, signal}) => {
  const {httpClient, services} = extra as ApiDependencies;
  try {
    const response = await httpClient.request({...request, data: body, signal});
    return {
      data: response.data,
      meta: {status: response.status, etag: response.headers.etag},
    };
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const {response} = error;
    if (!response) {
      return {error: {reason: NO_CONNECTION}};
    }
    // A late 401 for the token of an earlier session must not end the current one.
    if (
      response.status === 401 &&
      response.config.headers.Authorization ===
        (await readAuthorizationHeader(services.keystore))
    ) {
      dispatch(accessTokenRejected());
    }
    // A proxy's error page is not in the API's error format.
    return {
      error: isRequestError(response.data)
        ? response.data
        : {reason: 'server_error'},
    };
  }
};
