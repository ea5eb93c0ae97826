import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  createDevice,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  shiftClock,
} from '../../../dev/testing/app';
import {ACCESS_TOKEN_KEY} from '../../api/httpClient';

let api;
let services;

beforeEach(async () => {
  ({api, services} = await launchApp(createDevice()));
});

const sendCode = async (phoneText = '4155550132') => {
  await enterText('Mobile number', phoneText);
  await pressButton('Send code');
};

describe('the phone screen', () => {
  test('sends the number with the selected country code', async () => {
    await pressButton(/^Country:/);
    await enterText('Country or code', 'united k');
    await pressButton(/United Kingdom/);

    await sendCode('07400 123456');

    expect(api.getRequests('POST /auth/code')[0].body).toEqual({
      phone: '+447400123456',
    });
  });

  test('explains an incomplete number', async () => {
    await sendCode('415');

    expect(
      screen.getByText(/That number doesn't look right/),
    ).toBeOnTheScreen();
  });

  test('keeps the number after a failure', async () => {
    api.failureMode = 'offline';

    await sendCode();

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
      '(415) 555-0132',
    );
  });

  test('returns to the code screen when the same number is rate-limited', async () => {
    await sendCode();
    await pressButton('Change number');
    api.refusals.set(
      'POST /auth/code',
      new Refusal(429, 'resend_interval_not_elapsed', {retryAfterSec: 50}),
    );

    await pressButton('Send code');

    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });

  test('opens the privacy policy', async () => {
    await pressControl('link', 'Privacy policy');

    expect(services.browser.openedUrls).toEqual([
      expect.stringMatching(/\/privacy$/),
    ]);
  });
});

describe('the code screen', () => {
  beforeEach(() => sendCode());

  test('signs in as soon as the code is complete', async () => {
    await enterText('Sign-in code', api.records.signInCode);

    expect(screen.getByText('Today, Fri, Jan 8')).toBeOnTheScreen();
  });

  test('keeps the token out of unencrypted storage', async () => {
    await enterText('Sign-in code', api.records.signInCode);

    const accessToken = await services.keystore.getItem(ACCESS_TOKEN_KEY);
    expect([...services.storage.items.values()].join()).not.toContain(
      accessToken,
    );
  });

  test('explains a wrong code', async () => {
    api.records.signInCode = '111111';

    await enterText('Sign-in code', '222222');

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  });

  test('replaces a partial code with a pasted one', async () => {
    await enterText('Sign-in code', '99');

    await enterText('Sign-in code', '99123 456');

    expect(api.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
  });

  test('disables resend for the first minute', async () => {
    await shiftClock(57_000);

    expect(
      screen.getByRole('button', {name: /Resend code in 0:0/}),
    ).toBeDisabled();
  });

  test('resends after a minute', async () => {
    await shiftClock(60_000);

    await pressButton('Resend code');

    expect(api.getRequests('POST /auth/resend')).toHaveLength(1);
  });

  describe('at the resend limit', () => {
    beforeEach(async () => {
      api.refusals.set(
        'POST /auth/resend',
        new Refusal(429, 'resend_limit_exceeded', {retryAfterSec: 3000}),
      );
      await shiftClock(60_000);
      await pressButton('Resend code');
    });

    test('states the wait', () => {
      expect(screen.getByText(/Try again in 50 min/)).toBeOnTheScreen();
    });

    test('keeps resend disabled', async () => {
      await shiftClock(600_000);

      expect(screen.getByRole('button', {name: /Resend code/})).toBeDisabled();
    });
  });
});
