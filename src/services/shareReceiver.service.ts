import type { SharePayload } from '../domain/share/sharePayload';

/** The persistent queue that the Android share activity and the iOS share extension write. */
export interface ShareReceiver {
  /** Oldest first. */
  listPayloads(): Promise<SharePayload[]>;
  /** Resolves to the page that Safari passed with the payload, or to null when there is none. */
  readPageHtml(payloadId: string): Promise<string | null>;
  /** Also deletes the payload's image and page. Resolves also when the id is not queued. */
  removePayload(payloadId: string): Promise<void>;
  clearQueue(): Promise<void>;
}
