import ReactNativeBiometrics from 'react-native-biometrics';

import {biometrics} from './biometrics';

jest.mock('react-native-biometrics');

const {isSensorAvailable, simplePrompt} = ReactNativeBiometrics.prototype;
const PROMPT = {title: 'Unlock Vetiver', cancelLabel: 'Use PIN'};

describe('getSensor', () => {
  test.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
    ['Biometrics', 'generic'],
  ])('maps %s to %s', async (biometryType, expectedSensor) => {
    isSensorAvailable.mockResolvedValue({available: true, biometryType});

    expect(await biometrics.getSensor()).toBe(expectedSensor);
  });

  test('returns null without hardware', async () => {
    isSensorAvailable.mockResolvedValue({
      available: false,
      error: 'BIOMETRIC_ERROR_NO_HARDWARE',
    });

    expect(await biometrics.getSensor()).toBeNull();
  });

  test('returns null when detection fails', async () => {
    isSensorAvailable.mockRejectedValue(
      new Error('Error detecting biometrics availability'),
    );

    expect(await biometrics.getSensor()).toBeNull();
  });
});

describe('authenticateUser', () => {
  test("passes the prompt's text to the library", async () => {
    simplePrompt.mockResolvedValue({success: true});

    await biometrics.authenticateUser(PROMPT);

    expect(simplePrompt).toHaveBeenCalledWith({
      promptMessage: 'Unlock Vetiver',
      cancelButtonText: 'Use PIN',
    });
  });

  test('returns true for a recognized user', async () => {
    simplePrompt.mockResolvedValue({success: true});

    expect(await biometrics.authenticateUser(PROMPT)).toBe(true);
  });

  test('returns false after a cancellation', async () => {
    simplePrompt.mockResolvedValue({
      success: false,
      error: 'User cancellation',
    });

    expect(await biometrics.authenticateUser(PROMPT)).toBe(false);
  });

  test('returns false after a rejection', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await biometrics.authenticateUser(PROMPT)).toBe(false);
  });
});
