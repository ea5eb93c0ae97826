import Share from 'react-native-share';

import type {Sharing} from '../Sharing';

// Hermes provides both, but React Native's types omit them.
declare const btoa: (binaryText: string) => string;
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

// `btoa` accepts only one byte per character.
const encodeBase64 = (text: string): string =>
  btoa(
    Array.from(new TextEncoder().encode(text), byte =>
      String.fromCharCode(byte),
    ).join(''),
  );

export const sharing: Sharing = {
  async shareFile({name, mimeType, text}) {
    await Share.open({
      // With `url` and `filename`, Android appends an extension to the name and iOS does not.
      urls: [`data:${mimeType};base64,${encodeBase64(text)}`],
      filenames: [name],
      type: mimeType,
      // The library's FileProvider does not cover its default, the external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareLink(url) {
    await Share.open({url, failOnCancel: false});
  },
};
