import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import { createSuccess } from '../../domain/result';
import type { PageFetcher } from '../pageFetcher.service';
import { fetchBytes, type ResourceType } from './fetchBytes';

const HTML_RESOURCE_TYPE: ResourceType = {
  acceptHeader: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
  contentTypePattern: /^(text\/html|application\/xhtml\+xml)\b/i,
};

const CHARSET_PATTERN = /charset=["']?([\w-]+)/i;

function decodeHtml(bytes: Uint8Array, contentType: string): string {
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PATTERN.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}

export function createPageFetcher(): PageFetcher {
  return {
    async fetchPage(pageUrl) {
      const result = await fetchBytes(pageUrl, HTML_RESOURCE_TYPE);
      if (!result.ok) {
        return result;
      }
      const { bytes, contentType, url } = result.value;
      const html = decodeHtml(new Uint8Array(bytes), contentType);
      return createSuccess({ html, url });
    },
  };
}
