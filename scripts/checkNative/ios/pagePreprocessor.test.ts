import { Blob } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { MAX_RESPONSE_BYTES } from '../../../src/services/pageFetcher.service';

const SCRIPT_PATH = path.resolve(__dirname, '../../../ios/WantwaitShare/PagePreprocessor.js');
const PAGE_URL = 'https://shop.example/lamp';

function runPreprocessor(html: string) {
  const document = { URL: PAGE_URL, title: 'Desk lamp', documentElement: { outerHTML: html } };
  const pageContext = vm.createContext({ Blob, document });
  const completionFunction = jest.fn();

  vm.runInContext(fs.readFileSync(SCRIPT_PATH, 'utf8'), pageContext);
  pageContext.ExtensionPreprocessingJS.run({ completionFunction });

  return completionFunction.mock.calls[0][0];
}

test('passes the URL, title and HTML of the page', () => {
  expect(runPreprocessor('<html></html>')).toEqual({
    url: PAGE_URL,
    title: 'Desk lamp',
    html: '<html></html>',
  });
});

test('passes HTML of exactly MAX_RESPONSE_BYTES', () => {
  expect(runPreprocessor('a'.repeat(MAX_RESPONSE_BYTES)).html).toHaveLength(MAX_RESPONSE_BYTES);
});

test('omits HTML whose UTF-8 encoding exceeds MAX_RESPONSE_BYTES', () => {
  const page = runPreprocessor('é'.repeat(MAX_RESPONSE_BYTES / 2 + 1));

  expect(Object.keys(page)).toEqual(['url', 'title']);
});
