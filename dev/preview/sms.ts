import axios, {type AxiosAdapter} from 'axios';

import {hideSystemBanner, showSystemBanner} from './systemBanner';

/** An HTTP adapter that also shows the SMS that the fake gateway sent for a sign-in. */
export const createSmsDisplayingAdapter =
  (apiUrl: string): AxiosAdapter =>
  async config => {
    const response = await axios.getAdapter('xhr')(config);
    if (config.url === '/auth/code' || config.url === '/auth/resend') {
      const {data} = await axios.get(`${apiUrl}/dev/sms`, {
        params: JSON.parse(config.data),
      });
      showSystemBanner('Messages', data.results[0].text);
    } else if (config.url === '/auth/verify') {
      hideSystemBanner();
    }
    return response;
  };
