import Share from 'react-native-share';

import type {Sharing} from '../Sharing';

const encodeBase64 = (text: string): string =>
  btoa(
    Array.from(new TextEncoder().encode(text), byte =>
      String.fromCharCode(byte),
    ).join(''),
  );

export const sharing: Sharing = {
  async shareFile({name, mimeType, text}) {
    const url = `data:${mimeType};base64,${encodeBase64(text)}`;
    await Share.open({
      url,
      filename: name,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareLink(url) {
    await Share.open({url, failOnCancel: false});
  },
};
