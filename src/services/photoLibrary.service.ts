export interface PhotoLibrary {
  /** Resolves to the URI of a temporary image file, or to null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}
