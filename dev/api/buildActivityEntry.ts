import {nanoid} from '@reduxjs/toolkit';

import type {ActivityEntry, Spa} from '../../src/api';
import {LOTUS_HOUSE} from './builders';

export interface ActivityEntryOptions extends Partial<ActivityEntry> {
  spa?: Spa;
}

/** By default, an unread approval that was created now. */
export const buildActivityEntry = ({
  spa = LOTUS_HOUSE,
  ...overrides
}: ActivityEntryOptions = {}): ActivityEntry => ({
  id: nanoid(),
  type: 'membership_approved',
  recordId: nanoid(),
  spaName: spa.name,
  spaTimezone: spa.timezone,
  serviceName: '',
  startAt: null,
  previousStartAt: null,
  rating: null,
  isRead: false,
  createdAt: new Date().toISOString(),
  ...overrides,
});
