import type {Browser} from '../../src/services/Browser';

export class FakeBrowser implements Browser {
  canOpenExternalUrls = true;
  readonly openedUrls: string[] = [];

  async openPage(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openExternalUrl(url: string): Promise<boolean> {
    if (this.canOpenExternalUrls) {
      this.openedUrls.push(url);
    }
    return this.canOpenExternalUrls;
  }
}
