import type {Sharing} from '../../../src/services/Sharing';
import {showSystemBanner} from '../systemBanner';

export const sharing: Sharing = {
  async shareFile({name, mimeType, text}) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.click();
  },

  shareLink: async url => showSystemBanner('Share', url),
};
