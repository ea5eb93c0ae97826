export interface SharedFile {
  /** With its extension, and without a directory. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface Sharing {
  /** Opens the share sheet with a file. Dismissing the sheet is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the share sheet with a link. Dismissing the sheet is not an error. */
  shareLink(url: string): Promise<void>;
}
