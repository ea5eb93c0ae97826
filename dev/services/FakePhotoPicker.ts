import type {FormPart, PhotoPicker} from '../../src/services/PhotoPicker';

export const LIBRARY_PHOTO_URI = 'file:///library/photo.jpg';

export class FakePhotoPicker implements PhotoPicker {
  /** How the picker and the cropper end. An error is thrown. */
  result: 'confirmed' | 'cancelled' | Error = 'confirmed';
  temporaryUris: string[] = [];
  readonly uploadedUris: string[] = [];

  pickPhoto(): Promise<string | undefined> {
    return this.cropPhoto(LIBRARY_PHOTO_URI);
  }

  async cropPhoto(sourceUri: string): Promise<string | undefined> {
    if (this.result instanceof Error) {
      throw this.result;
    }
    if (this.result === 'cancelled') {
      return undefined;
    }
    this.temporaryUris.push(sourceUri);
    return sourceUri;
  }

  async createFormPart(photoUri: string): Promise<FormPart> {
    this.uploadedUris.push(photoUri);
    return new Blob([photoUri]);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryUris = [];
  }
}
