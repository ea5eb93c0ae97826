import {millisecondsInHour} from 'date-fns/constants';

import {createDevice} from '../../dev/testing/app';
import {createAppStore} from '../store/createAppStore';
import {workSummaryApi} from './workSummary';

const WEEK = {from: '2027-01-04', to: '2027-01-10'};
const {exportWorkSummary, getWorkSummary} = workSummaryApi.endpoints;

const getCachedDataAfter = async (endpoint, durationMs) => {
  const {store} = createAppStore(createDevice().services);
  await store.dispatch(endpoint.initiate(WEEK, {subscribe: false})).unwrap();
  await jest.advanceTimersByTimeAsync(durationMs);
  return endpoint.select(WEEK)(store.getState()).data;
};

test('a summary that no screen shows stays in the cache', async () => {
  expect(
    await getCachedDataAfter(getWorkSummary, millisecondsInHour),
  ).toBeDefined();
});

test('an export leaves the cache at once', async () => {
  expect(await getCachedDataAfter(exportWorkSummary, 1)).toBeUndefined();
});
