/** One entry of the native share queue. */
export interface SharePayload {
  /** A lowercase UUID, which becomes the id of the draft and of the hold. */
  id: string;
  receivedAt: number;
  text?: string;
  subject?: string;
  url?: string;
  /** `file://` URI of a shared image. The file is deleted with the payload. */
  imageUri?: string;
}
