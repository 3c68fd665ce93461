import { convertPathToUri, convertUriToPath } from './fileUri';

const PATHS_AND_URIS = [
  ['/data/user/0/app.wantwait/a.jpg', 'file:///data/user/0/app.wantwait/a.jpg'],
  ['/Mobile Documents/Café #1?.json', 'file:///Mobile%20Documents/Caf%C3%A9%20%231%3F.json'],
  ['/100%20.json', 'file:///100%2520.json'],
];

test.each(PATHS_AND_URIS)('encodes %s as %s', (path, uri) => {
  expect(convertPathToUri(path)).toBe(uri);
});

test.each(PATHS_AND_URIS)('decodes %s from %s', (path, uri) => {
  expect(convertUriToPath(uri)).toBe(path);
});

test('does not decode a content URI', () => {
  const uri = 'content://downloads/document/primary%3ADownload%2Fexport.json';

  expect(convertUriToPath(uri)).toBe(uri);
});
