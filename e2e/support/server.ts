import {randomInt} from 'node:crypto';
import {Agent} from 'node:http';

import axios from 'axios';

import {SERVER_URL} from './environment';

export const createApiClient = (authorization?: string) =>
  axios.create({
    baseURL: SERVER_URL,
    headers: {Authorization: authorization},
    // uvicorn closes an idle connection after 5 s, which races with its reuse.
    httpAgent: new Agent({keepAlive: false}),
    proxy: false,
  });

export const createPhoneNumber = () =>
  `+1312${randomInt(2_000_000, 10_000_000)}`;

/** The texts that the fake gateway sent to `phone`, newest first. */
export const listSmsTexts = async (phone: string): Promise<string[]> => {
  const {data} = await createApiClient().get('/dev/sms', {params: {phone}});
  return data.results.map(({text}) => text);
};

export const readSignInCode = async (phone: string) => {
  const [text] = await listSmsTexts(phone);
  return text.match(/\d{6}/)[0];
};

/** Runs an action of the dev console on `id`, a record id or a phone number. */
export const runConsoleAction = (action: string, id: string) => {
  const csrfToken = 'a'.repeat(32);
  return createApiClient().postForm(
    '/dev/actions',
    {action, id},
    {headers: {Cookie: `csrftoken=${csrfToken}`, 'X-CSRFToken': csrfToken}},
  );
};
