import { applyExtractedProduct, clearAutofilledValues } from '../../domain/draft/autofill';
import { parseLink } from '../../domain/link/parseLink';
import { extractProduct } from '../../domain/productPage/extractProduct';
import { findById } from '../../domain/records';
import { createSuccess } from '../../domain/result';
import { parseSharePayload } from '../../domain/share/parseSharePayload';
import { fetchProduct, type ProductResult } from '../fetchProduct';
import type { StoreContext } from '../storeContext';
import { addPagePhoto } from './draftPhotos';
import type { DraftState } from './draftState';

/** Returns a function that fills the draft from its link, unless that page is already in use. */
export function createLinkAutofill(
  context: StoreContext,
  draftState: DraftState,
): () => Promise<void> {
  const { locale } = context.services.appInfo;
  const getLink = (): string | null => parseLink(draftState.getDraft().urlText);
  let loadingUrl: string | null = null;

  return async () => {
    const url = getLink();
    const { autofillUrl } = draftState.getDraft();
    const isEnabled = context.getData().settings.linkAutofillEnabled;
    if (!isEnabled || url === null || url === autofillUrl || url === loadingUrl) {
      return;
    }
    if (autofillUrl !== null) {
      draftState.changeDraft(clearAutofilledValues);
    }
    loadingUrl = url;
    draftState.setState({ pageStatus: 'loading' });
    const product = await readProduct(context, draftState.getDraft().id, url);
    if (loadingUrl !== url) {
      return;
    }
    loadingUrl = null;
    if (getLink() !== url) {
      draftState.setState({ pageStatus: 'idle' });
      return;
    }
    if (!product.ok) {
      draftState.setState({ pageStatus: product.error });
      return;
    }
    draftState.changeDraft(draft => ({
      ...applyExtractedProduct(draft, product.value, locale),
      autofillUrl: url,
    }));
    draftState.setState({ pageStatus: 'loaded' });
    const { imageUrl } = product.value;
    if (imageUrl !== null) {
      await addPagePhoto(context, draftState, { pageUrl: url, imageUrl });
    }
  };
}

/** Safari passes the loaded page with a share, which makes a request unnecessary. */
async function readProduct(
  { services, state }: StoreContext,
  draftId: string,
  url: string,
): Promise<ProductResult> {
  const payload = findById(state.getState().sharePayloads, draftId);
  const isSharedLink = payload !== null && parseLink(parseSharePayload(payload).url ?? '') === url;
  const html = isSharedLink
    ? await services.shareReceiver.readPageHtml(draftId).catch(() => null)
    : null;
  return html === null
    ? fetchProduct(services, url)
    : createSuccess(await extractProduct(html, url));
}
