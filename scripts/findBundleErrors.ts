const MEGABYTE = 1024 * 1024;
const MAX_BYTECODE_BYTES = 5 * MEGABYTE;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/react-native-web\//;

interface BundleSummary {
  bytecodeBytes: number;
  /** Relative to the project directory, with forward slashes. */
  sourcePaths: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

export function findBundleErrors({ bytecodeBytes, sourcePaths }: BundleSummary): string[] {
  const errors = sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `a release bundle must not contain ${sourcePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`);
  }
  return errors;
}
