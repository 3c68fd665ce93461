import {
  applyAutofillValues,
  applyUserValues,
  isFieldTouched,
} from '../../domain/draft/changeDraft';
import { isPublicUrl } from '../../domain/link/isPublicUrl';
import { parseLink, upgradeToHttps } from '../../domain/link/parseLink';
import { setAutofillPhoto, setHoldPhoto } from '../../domain/photo/photoReferences';
import { ignoreError } from '../../libs/utils/ignoreError';
import { deleteUnlessReferenced } from '../photoCleanup';
import type { StoreContext } from '../storeContext';
import type { DraftState } from './draftState';

/** Adds a photo from the camera, the library or a share. */
export async function addLocalPhoto(
  context: StoreContext,
  draftState: DraftState,
  sourceUri: string,
): Promise<void> {
  draftState.setState({ photoStatus: 'loading' });
  const imagePath = await context.services.photoStorage.savePhoto(sourceUri).catch(() => null);
  draftState.setState({ photoStatus: imagePath === null ? 'failed' : 'idle' });
  if (imagePath !== null) {
    await attachPhoto(context, draftState, imagePath, 'user');
  }
}

/** Adds the preview image of `pageUrl`. A failure is silent, since the user did not ask for it. */
export async function addPagePhoto(
  context: StoreContext,
  draftState: DraftState,
  { pageUrl, imageUrl }: { pageUrl: string; imageUrl: string },
): Promise<void> {
  const { photoStorage } = context.services;
  const isPhotoNeeded = (): boolean => {
    const draft = draftState.getDraft();
    return !isFieldTouched(draft, 'imagePath') && parseLink(draft.urlText) === pageUrl;
  };
  if (!isPhotoNeeded() || !isPublicUrl(imageUrl)) {
    return;
  }
  draftState.setState({ photoStatus: 'loading' });
  const imagePath = await photoStorage.downloadPhoto(upgradeToHttps(imageUrl)).catch(() => null);
  draftState.setState({ photoStatus: 'idle' });
  if (imagePath === null) {
    return;
  }
  if (isPhotoNeeded()) {
    await attachPhoto(context, draftState, imagePath, 'page');
  } else {
    await photoStorage.deletePhoto(imagePath).catch(ignoreError);
  }
}

async function attachPhoto(
  context: StoreContext,
  draftState: DraftState,
  imagePath: string,
  source: 'user' | 'page',
): Promise<void> {
  const lifecycle = await draftState.waitUntilSettled();
  if (lifecycle === 'saved') {
    const draft = draftState.getDraft();
    await context
      .updateData(data =>
        source === 'user'
          ? setHoldPhoto(data, draft.id, imagePath)
          : setAutofillPhoto(data, draft, imagePath),
      )
      .catch(ignoreError);
  } else {
    const applyValues = source === 'user' ? applyUserValues : applyAutofillValues;
    await draftState.changeDraft(draft => applyValues(draft, { imagePath }));
  }
  if (draftState.getDraft().imagePath !== imagePath) {
    await deleteUnlessReferenced(context.services.photoStorage, [imagePath], context.getData());
  }
}
