import { MAX_TITLE_LENGTH } from '../hold/hold';
import { parseLink } from '../link/parseLink';
import { formatPriceInput } from '../money/formatAmount';
import { convertToMinorUnits, isValidAmount } from '../money/minorUnits';
import type { ExtractedProduct } from '../productPage/extractProduct';
import type { Settings } from '../settings/settings';
import { findSharedPrice } from '../share/findSharedPrice';
import { parseSharePayload } from '../share/parseSharePayload';
import type { SharedContent } from '../share/splitSharedText';
import { truncateText } from '../text/truncateText';
import { applyAutofillValues, applyUserValues, isFieldTouched } from './changeDraft';
import type { HoldDraft, PriceSource } from './holdDraft';

export interface TextChange {
  field: 'title' | 'urlText';
  text: string;
}

interface AutofillPrice {
  decimalAmount: string;
  currency: string;
  priceSource: PriceSource;
}

/** Returns the draft's link when autofill is on and that page has not filled the form yet. */
export function getPendingAutofillUrl(draft: HoldDraft, settings: Settings): string | null {
  const url = parseLink(draft.urlText);
  return settings.linkAutofillEnabled && url !== draft.autofillUrl ? url : null;
}

export function applySharedText(
  draft: HoldDraft,
  content: SharedContent,
  locale: string,
): HoldDraft {
  const { url, title } = parseSharePayload(content);
  const filledDraft = {
    ...applyAutofillValues(draft, { title: title ?? draft.title }),
    urlText: url ?? '',
  };
  const price = findSharedPrice(content);
  if (price === null) {
    return filledDraft;
  }
  const { decimalAmount, candidateCurrencies, mayBePartOfName } = price;
  const isFormCurrency = candidateCurrencies.includes(draft.currency);
  const currency = isFormCurrency ? draft.currency : (candidateCurrencies[0] ?? draft.currency);
  const isCurrencyKnown = isFormCurrency || candidateCurrencies.length === 1;
  const priceSource = isCurrencyKnown && !mayBePartOfName ? 'share' : 'uncertain';
  return applyPrice(filledDraft, { decimalAmount, currency, priceSource }, locale);
}

/** A link pasted into the link field, or into the title of a form that has neither, acts as a share. */
export function applyPastedText(
  draft: HoldDraft,
  { field, text }: TextChange,
  settings: Settings,
  locale: string,
): HoldDraft {
  const acceptsLink = field === 'urlText' || draft.title + draft.urlText === '';
  const url = acceptsLink ? parseSharePayload({ text }).url : null;
  if (url === null) {
    return applyUserValues(draft, { [field]: text });
  }
  const previousUrl = draft.autofillUrl ?? parseLink(draft.urlText);
  return url === previousUrl
    ? { ...draft, urlText: url }
    : applySharedText(resetAutofill(draft, previousUrl, settings), { text }, locale);
}

/**
 * Prepares the draft for a new link. Fields that the user emptied can be filled again, and the
 * values that came with `previousUrl` are removed, so that two products are never mixed.
 */
export function resetAutofill(
  draft: HoldDraft,
  previousUrl: string | null,
  settings: Settings,
): HoldDraft {
  const touchedFields = draft.touchedFields.filter(field => draft[field] !== '');
  if (previousUrl === null) {
    return { ...draft, touchedFields };
  }
  const currency = touchedFields.includes('priceText') ? draft.currency : settings.currency;
  return applyAutofillValues(
    { ...draft, touchedFields, priceSource: 'user', autofillUrl: null },
    { title: '', priceText: '', currency, imagePath: null },
  );
}

export function applyExtractedProduct(
  draft: HoldDraft,
  { title, price }: ExtractedProduct,
  locale: string,
): HoldDraft {
  // A page without a price may be a login page or a listing, so a shared title is more reliable.
  const shouldUseTitle = title !== null && (price !== null || draft.title === '');
  const titledDraft = shouldUseTitle
    ? applyAutofillValues(draft, { title: truncateText(title, MAX_TITLE_LENGTH) })
    : draft;
  const isCertain = price?.confidence === 'high' && price.currency !== null;
  if (price === null || (!isCertain && draft.priceSource === 'share')) {
    return titledDraft;
  }
  return applyPrice(
    titledDraft,
    {
      decimalAmount: price.decimalAmount,
      currency: price.currency ?? draft.currency,
      priceSource: isCertain ? 'page' : 'uncertain',
    },
    locale,
  );
}

/** An amount and its currency are set together or not at all. */
function applyPrice(draft: HoldDraft, price: AutofillPrice, locale: string): HoldDraft {
  const { decimalAmount, currency, priceSource } = price;
  const amountMinor = convertToMinorUnits(decimalAmount, currency);
  const wouldOverwrite =
    isFieldTouched(draft, 'priceText') ||
    (isFieldTouched(draft, 'currency') && currency !== draft.currency);
  if (wouldOverwrite || !isValidAmount(amountMinor, currency)) {
    return draft;
  }
  const priceText = formatPriceInput(amountMinor, currency, locale);
  return { ...draft, priceText, currency, priceSource };
}
