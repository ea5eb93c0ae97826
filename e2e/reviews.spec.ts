import {foregroundApp, openTab} from './support/app';
import {expect, test} from './support/fixtures';
import {platformApi, putBooking} from './support/partner';

const SERVER_PAGE_SIZE = 30;
const MINUTES_IN_DAY = 24 * 60;

/** Completes a booking `daysAgo` days in the past and posts its review. */
const postReview = async (
  spa,
  therapist,
  {daysAgo = 1, rating = 5, comment},
) => {
  const booking = await putBooking(spa, {
    therapistId: therapist.id,
    startsInMin: -daysAgo * MINUTES_IN_DAY,
    status: 'completed',
  });
  await platformApi.post('/partner/reviews', {
    bookingId: booking.id,
    rating,
    comment,
  });
};

const openReviews = async page => {
  await openTab(page, 'Reviews');
  await foregroundApp(page);
};

test('a review posted through the partner API appears', async ({
  page,
  spa,
  therapist,
}) => {
  await postReview(spa, therapist, {comment: 'Very calming.'});

  await openReviews(page);

  await expect(page.getByText('Very calming.')).toBeVisible();
});

test('a filter lists only its rating', async ({page, spa, therapist}) => {
  await postReview(spa, therapist, {rating: 4, comment: 'Comment on four'});
  await postReview(spa, therapist, {daysAgo: 2, comment: 'Comment on five'});
  await openReviews(page);

  await page.getByRole('radio', {name: '4 stars'}).click();

  await expect(page.getByText(/^Comment/)).toHaveText(['Comment on four']);
});

test('a new review keeps the scroll position on the second page', async ({
  page,
  spa,
  therapist,
}) => {
  const reviewCount = SERVER_PAGE_SIZE + 10;
  for (let daysAgo = reviewCount; daysAgo > 0; daysAgo--) {
    await postReview(spa, therapist, {daysAgo, comment: `Comment ${daysAgo}`});
  }
  await openReviews(page);
  await page.getByText('Comment 1', {exact: true}).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(`Comment ${reviewCount}`)).toBeInViewport({
      timeout: 500,
    });
  }).toPass({intervals: [100]});

  await postReview(spa, therapist, {daysAgo: reviewCount + 1, comment: 'New'});
  await foregroundApp(page);
  await expect(page.getByText(`${reviewCount + 1} reviews`)).toBeAttached();

  await expect(page.getByText(`Comment ${reviewCount - 2}`)).toBeInViewport();
});
