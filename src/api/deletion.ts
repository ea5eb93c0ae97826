import {generatedApi} from './generated';

export const deletionApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // Bookings, SOS alerts and the profile's priority status decide the blockers.
    listDeletionBlockers: {
      providesTags: ['deletion-blockers', 'bookings', 'sos', 'therapists'],
    },
  },
});
