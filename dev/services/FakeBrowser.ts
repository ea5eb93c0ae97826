import type {Browser} from '../../src/services/Browser';

export class FakeBrowser implements Browser {
  readonly openedUrls: string[] = [];

  async openPage(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
