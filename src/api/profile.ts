import {toFormData} from 'axios';

import type {ApiDependencies} from './baseQuery';
import {cacheResponseAs} from './caching';
import {generatedApi, type Therapist} from './generated';

interface PhotoUploadArguments {
  photoUri: string;
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

const UPLOAD_TIMEOUT_MS = 60_000;

const cacheProfile = cacheResponseAs('getProfile');

const profileApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      updateProfile: {onQueryStarted: cacheProfile},
      removePhoto: {onQueryStarted: cacheProfile},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generated `replacePhoto` would send its body as JSON.
      uploadPhoto: build.mutation<Therapist, PhotoUploadArguments>({
        queryFn: async (
          {photoUri, onProgress},
          {extra},
          _options,
          sendRequest,
        ) => {
          const {photoPicker} = (extra as ApiDependencies).services;
          const photo = await photoPicker.createFormPart(photoUri);
          // The platform sets Content-Type, because the header contains its multipart boundary.
          const result = await sendRequest({
            url: '/therapists/me/photo',
            method: 'PUT',
            body: toFormData({photo}, new FormData()),
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: ({progress = 0}) => onProgress(progress),
          });
          return result.error ? result : {data: result.data as Therapist};
        },
        onQueryStarted: cacheProfile,
        invalidatesTags: ['therapists'],
      }),
    }),
  });

export const {useUploadPhotoMutation} = profileApi;
