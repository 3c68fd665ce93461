/** Keeps one part of the platform equal to what the state implies. */
export interface Synchronizer {
  synchronize(): Promise<void>;
  /** Makes the next run send everything again, whether or not it changed. */
  clearCache(): void;
}
