import {generatedApi} from './generated';

export const workSummaryApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // No tags, because an invalidation evicts every period that is not on screen.
    getWorkSummary: {providesTags: [], keepUnusedDataFor: Infinity},
    exportWorkSummary: {providesTags: [], keepUnusedDataFor: 0},
  },
});
