import {
  applyExtractedProduct,
  getPendingAutofillUrl,
  resetAutofill,
} from '../../domain/draft/autofill';
import { parseLink } from '../../domain/link/parseLink';
import { extractProduct } from '../../domain/productPage/extractProduct';
import { findById } from '../../domain/records';
import { createFailure, createSuccess } from '../../domain/result';
import { parseSharePayload } from '../../domain/share/parseSharePayload';
import { fetchProduct, type ProductResult } from '../fetchProduct';
import type { StoreContext } from '../storeContext';
import { addPagePhoto } from './draftPhotos';
import type { DraftState } from './draftState';

/** Fills the draft from its link, unless that page is being read or has already filled it. */
export async function fillFromLink(context: StoreContext, draftState: DraftState): Promise<void> {
  const { settings } = context.getData();
  const { draft: initialDraft, pageStatus, lifecycle } = draftState.getState();
  const url = getPendingAutofillUrl(initialDraft, settings);
  if (url === null || pageStatus === 'loading' || lifecycle === 'closed') {
    return;
  }
  draftState.changeDraft(draft => resetAutofill(draft, draft.autofillUrl, settings));
  draftState.setState({ pageStatus: 'loading' });
  const product = await readProduct(context, initialDraft.id, url).catch(() =>
    createFailure('unreadable' as const),
  );

  // A Save that is under way can be refused, and the form then needs the result.
  const isClosed = (await draftState.waitUntilSettled()) === 'closed';
  const { urlText, autofillUrl } = draftState.getDraft();
  if (isClosed || parseLink(urlText) !== url || autofillUrl === url) {
    return;
  }
  if (!product.ok) {
    draftState.setState({ pageStatus: product.error });
    return;
  }
  draftState.changeDraft(draft => ({
    ...applyExtractedProduct(draft, product.value, context.services.appInfo.locale),
    autofillUrl: url,
  }));
  draftState.setState({ pageStatus: 'loaded' });
  const { imageUrl } = product.value;
  if (imageUrl !== null) {
    await addPagePhoto(context, draftState, { pageUrl: url, imageUrl });
  }
}

/** Safari passes the loaded page with a share, which makes a request unnecessary. */
async function readProduct(
  { services, state }: StoreContext,
  draftId: string,
  url: string,
): Promise<ProductResult> {
  const payload = findById(state.getState().sharePayloads, draftId);
  const isSharedLink = payload !== null && parseSharePayload(payload).url === url;
  const html = isSharedLink
    ? await services.shareReceiver.readPageHtml(draftId).catch(() => null)
    : null;
  return html === null
    ? fetchProduct(services, url)
    : createSuccess(await extractProduct(html, url));
}
