const FILE_URI_PREFIX = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * The file system and zip libraries strip `file://` without percent-decoding the rest.
 * A `content://` URI is returned unchanged, because the file system library reads it as it is.
 */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}
