import { isWebUrl, parseUrl } from './parseLink';

/** A top-level domain starts with a letter, which rules out IP addresses and single labels. */
const DOMAIN_NAME = /\.[a-z][a-z\d-]*$/;
const PRIVATE_DOMAIN = /\.(arpa|corp|home|internal|intranet|lan|local|localdomain|localhost)$/;

/** A page must not be able to make the phone send a request into its local network. */
export function isPublicUrl(url: string): boolean {
  const hostName = parseUrl(url)?.hostname.replace(/\.$/, '') ?? '';
  return isWebUrl(url) && DOMAIN_NAME.test(hostName) && !PRIVATE_DOMAIN.test(hostName);
}
