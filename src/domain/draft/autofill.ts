import { MAX_TITLE_LENGTH } from '../hold/hold';
import { formatPriceInput } from '../money/formatAmount';
import { convertToMinorUnits, isValidAmount } from '../money/minorUnits';
import type { ExtractedProduct } from '../productPage/extractProduct';
import { findSharedPrice } from '../share/findSharedPrice';
import { parseSharePayload } from '../share/parseSharePayload';
import type { SharePayload } from '../share/sharePayload';
import { truncateText } from '../text/truncateText';
import { applyAutofillValues, applyUserValues, isFieldTouched } from './changeDraft';
import type { HoldDraft, PriceSource } from './holdDraft';

interface AutofillPrice {
  decimalAmount: string;
  currency: string;
  priceSource: PriceSource;
}

export function applySharedText(
  draft: HoldDraft,
  payload: Pick<SharePayload, 'text' | 'subject' | 'url'>,
  locale: string,
): HoldDraft {
  const { url, title } = parseSharePayload(payload);
  const baseDraft = draft.autofillUrl === null ? draft : clearAutofilledValues(draft);
  const titledDraft = title === null ? baseDraft : applyAutofillValues(baseDraft, { title });
  const filledDraft = { ...titledDraft, urlText: url ?? '' };
  const price = findSharedPrice(payload);
  if (price === null) {
    return filledDraft;
  }
  const { decimalAmount, candidateCurrencies } = price;
  const isOwnCurrency = candidateCurrencies.includes(draft.currency);
  const currency = isOwnCurrency ? draft.currency : (candidateCurrencies[0] ?? draft.currency);
  const priceSource = isOwnCurrency || candidateCurrencies.length === 1 ? 'share' : 'uncertain';
  return applyPrice(filledDraft, { decimalAmount, currency, priceSource }, locale);
}

/** A link pasted into the link field, or into the title of a form that has neither, acts as a share. */
export function applyPastedText(
  draft: HoldDraft,
  field: 'title' | 'urlText',
  text: string,
  locale: string,
): HoldDraft {
  const acceptsLink = field === 'urlText' || draft.title + draft.urlText === '';
  return acceptsLink && parseSharePayload({ text }).url !== null
    ? applySharedText(draft, { text }, locale)
    : applyUserValues(draft, { [field]: text });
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

/** Removes what the previous link's page supplied, so that two products are never mixed. */
export function clearAutofilledValues(draft: HoldDraft): HoldDraft {
  const clearedDraft = applyAutofillValues(draft, { title: '', priceText: '', imagePath: null });
  return { ...clearedDraft, priceSource: 'user', autofillUrl: null };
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
