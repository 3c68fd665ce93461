import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A field that the sharing app did not supply is absent, not null. */
export type NativeSharePayload = {
  /** A lowercase UUID. */
  id: string;
  /** Epoch milliseconds. */
  receivedAt: number;
  text?: string;
  subject?: string;
  url?: string;
  /** `file://` URI, resolved when the queue is listed. */
  imageUri?: string;
};

export interface Spec extends TurboModule {
  /** In any order. */
  listPayloads(): Promise<NativeSharePayload[]>;
  readPageHtml(payloadId: string): Promise<string | null>;
  /** Resolves also when `payloadId` is not queued. */
  removePayload(payloadId: string): Promise<void>;
  clearQueue(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WantwaitShareQueue');
