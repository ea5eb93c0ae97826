import {nanoid} from '@reduxjs/toolkit';

import type {Review} from '../../src/api';

/** By default, a five-star review posted now. */
export const buildReview = (overrides: Partial<Review> = {}): Review => ({
  id: nanoid(),
  bookingId: nanoid(),
  serviceName: 'Swedish massage',
  rating: 5,
  comment: 'Thoughtful from start to finish.',
  createdAt: new Date().toISOString(),
  ...overrides,
});
