import {
  type CheckInToken,
  generatedApi,
  type IssueCheckInTokenApiArg,
} from './generated';

interface CheckInQr {
  qrPayload: string;
  /** The expiry time on the device's clock, which can differ from the server's. */
  deadline: number;
}

const checkInApi = generatedApi
  .enhanceEndpoints({
    endpoints: {checkInByCode: {invalidatesTags: ['bookings']}},
  })
  .injectEndpoints({
    endpoints: build => ({
      // A query, so that an unexpired code stays available offline.
      getCheckInQr: build.query<CheckInQr, IssueCheckInTokenApiArg>({
        queryFn: async (body, _api, _options, sendRequest) => {
          const requestedAt = Date.now();
          const result = await sendRequest({
            url: '/checkin/token',
            method: 'POST',
            body,
          });
          if (result.error) {
            return result;
          }
          const {qrPayload, expiresInMs} = result.data as CheckInToken;
          return {data: {qrPayload, deadline: requestedAt + expiresInMs}};
        },
        keepUnusedDataFor: Infinity,
      }),
    }),
  });

export const {useGetCheckInQrQuery} = checkInApi;
