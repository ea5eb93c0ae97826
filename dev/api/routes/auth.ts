import {nanoid} from '@reduxjs/toolkit';

import type {
  AccessToken,
  CodeVerificationRequest,
  Config,
  SentCode,
  SignIn,
} from '../../../src/api';
import {THERAPIST_ID} from '../builders';
import {Refusal, type RouteRequest, type Routes} from '../route';

const sendCode = ({records}: RouteRequest): SentCode => {
  records.signInCode = Math.random().toFixed(6).slice(2);
  return {resendAfterSec: 60};
};

export const authRoutes: Routes = {
  'GET /config': (): Config => ({
    termsVersion: '2027-01-08',
    privacyUrl: 'http://localhost:8000/privacy',
    termsUrl: 'http://localhost:8000/terms',
    supportUrl: 'http://localhost:8000/support',
  }),

  'POST /auth/code': sendCode,
  'POST /auth/resend': sendCode,

  'POST /auth/verify': ({
    records,
    body,
  }: RouteRequest<CodeVerificationRequest>): SignIn => {
    if (body.code !== records.signInCode) {
      throw new Refusal(400, 'invalid_sign_in_code');
    }
    return {
      accessToken: nanoid(),
      hasProfile: records.therapist !== null,
      therapistId: records.therapist?.id ?? THERAPIST_ID,
    };
  },

  'POST /auth/refresh': (): AccessToken => ({accessToken: nanoid()}),
  'POST /auth/sign-out': (): void => {},
};
