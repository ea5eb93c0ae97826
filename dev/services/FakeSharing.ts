import type {SharedFile, Sharing} from '../../src/services/Sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedLinks: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareLink(url: string): Promise<void> {
    this.sharedLinks.push(url);
  }
}
