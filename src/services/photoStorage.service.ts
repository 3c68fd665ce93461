/**
 * The photo directory. An `imagePath` is a file name in it, because iOS moves the directory on
 * update. Each method that adds a photo resolves to a new, unique `imagePath`.
 */
export interface PhotoStorage {
  /** Adds a local image, scaled to at most 1,024 px and re-encoded without EXIF. */
  savePhoto(sourceUri: string): Promise<string>;
  /** Downloads an image with the timeout and size limit of a page, then adds it like `savePhoto`. */
  downloadPhoto(url: string): Promise<string>;
  /** Adds a photo from an export, byte for byte. */
  copyPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(imagePath: string): string;
  listPhotos(): Promise<string[]>;
  /** Resolves also when the file does not exist. */
  deletePhoto(imagePath: string): Promise<void>;
  /** Deletes a file that the camera or the photo library returned. */
  deleteTemporaryPhoto(uri: string): Promise<void>;
}
