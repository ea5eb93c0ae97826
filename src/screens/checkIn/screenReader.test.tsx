import {buildBooking} from '../../../dev/api/builders';
import {enterText, launchSignedInApp} from '../../../dev/testing/app';
import {
  activateButton,
  getLastAnnouncement,
} from '../../../dev/testing/screenReader';

const CLIENT_CODE = '482913';

const submitCode = async (code: string) => {
  const booking = buildBooking();
  await launchSignedInApp({
    bookings: [booking],
    bookingIdsByCheckInCode: {[CLIENT_CODE]: booking.id},
  });
  await activateButton('Show check-in QR code');
  await activateButton('Enter client code');
  await enterText("Client's 6-digit code", code);
  await activateButton('Check in');
};

test('check-in can be completed with a screen reader', async () => {
  await submitCode(CLIENT_CODE);

  expect(getLastAnnouncement()).toBe('Maya Reyes is checked in');
});

test('a wrong code is announced', async () => {
  await submitCode('111111');

  expect(getLastAnnouncement()).toMatch("That code doesn't match a booking");
});
