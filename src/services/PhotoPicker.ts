/** A file in `FormData`. React Native reads it from `uri` when it sends the request. */
export type FormPart = Blob | {uri: string; name: string; type: string};

/** Thrown when the picker or the cropper lacks the `photoLibrary` permission. */
export class PhotoPermissionError extends Error {}

/**
 * `pickPhoto` and `cropPhoto` resolve to the URI of a temporary square JPEG, or to undefined when
 * the user cancels.
 */
export interface PhotoPicker {
  pickPhoto(): Promise<string | undefined>;
  /** Also deletes the file at `sourceUri`. */
  cropPhoto(sourceUri: string): Promise<string | undefined>;
  createFormPart(photoUri: string): Promise<FormPart>;
  /** Deletes every photo returned so far. It never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}
