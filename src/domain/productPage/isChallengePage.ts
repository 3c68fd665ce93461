import type { PageDocument } from './document/pageDocument';
import { decodeText, getText } from './document/queryDocument';

const CHALLENGE_ELEMENT_IDS = [
  'captchacharacters',
  'cf-error-details',
  'challenge-error-text',
  'challenge-form',
  'challenge-running',
  'px-captcha',
  'sec-if-cpt-container',
];

const CHALLENGE_TITLE =
  /^(?:just a moment|one moment,? please|attention required|access (?:to this page has been )?denied|robot check|robot or human|are you a (?:human|robot)|(?:please )?verify(?:ing)? (?:that )?you are (?:a )?human|human verification|pardon our interruption|(?:checking|verifying) your (?:browser|connection).*|(?:vercel )?security (?:check|checkpoint|measure|verification)|captcha(?: interception)?|request (?:rejected|blocked)|you have been blocked|ddos-guard|too many requests|403 forbidden|(?:404 )?(?:page )?not found)[.!?…]*(?:$| [-–|] )/i;

/** Recognizes a bot challenge or an error page that was served in place of the product. */
export function isChallengePage(document: PageDocument): boolean {
  const [heading] = document.headings;
  return (
    CHALLENGE_TITLE.test(decodeText(document.rawTitle)) ||
    (heading?.name === 'h1' && CHALLENGE_TITLE.test(getText(document, heading))) ||
    CHALLENGE_ELEMENT_IDS.some(id => document.elementsById.has(id)) ||
    document.forms.some(form => form.attributes.action?.includes('validateCaptcha'))
  );
}
