import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../libs/hooks/useAction';
import { useServices } from '../../libs/hooks/useAppStore';
import { useContentWidth } from '../../libs/hooks/useContentWidth';
import { CARD_RADIUS, PILL_RADIUS, SCREEN_MARGIN, useColors } from '../../libs/theme';
import type { CameraPreviewHandle } from '../../services/camera.service';
import { useIsScreenActive } from './useIsScreenActive';
import { useTemporaryPhoto } from './useTemporaryPhoto';

/** A frame that is taller than the photo would hide its sides. */
const PHOTO_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps {
  hasPermission: boolean;
  /** The receiver takes over the temporary file. */
  onUsePhoto: (photoUri: string) => void;
  onUnavailable: () => void;
}

export function Viewfinder({
  hasPermission,
  onUsePhoto,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'camera' });
  const colors = useColors();
  const { camera } = useServices();
  const isScreenActive = useIsScreenActive();
  const maxHeight = useContentWidth() / PHOTO_ASPECT_RATIO;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const { photoUri, setPhotoUri, releasePhoto } = useTemporaryPhoto();

  const takePhoto = useAction(async () => {
    setPhotoUri((await previewRef.current?.takePhoto()) ?? null);
  }, t('failed'));

  function acceptPhoto(uri: string): void {
    releasePhoto();
    onUsePhoto(uri);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { maxHeight, backgroundColor: colors.scrim }]}>
        {hasPermission && (
          <camera.Preview
            ref={previewRef}
            isActive={isScreenActive && photoUri === null}
            onUnavailable={onUnavailable}
          />
        )}
        {photoUri !== null && (
          <Image
            accessible
            role="img"
            aria-label={t('review')}
            source={{ uri: photoUri }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photoUri === null ? (
          <Touchable
            aria-label={t('shutter')}
            disabled={!hasPermission}
            onPress={() => takePhoto()}
            style={[styles.shutter, { borderColor: colors.textPrimary }]}
          >
            <View style={[styles.shutterCore, { backgroundColor: colors.textPrimary }]} />
          </Touchable>
        ) : (
          <>
            <Button
              label={t('retake')}
              variant="secondary"
              onPress={() => setPhotoUri(null)}
              style={styles.choice}
            />
            <Button label={t('use')} onPress={() => acceptPhoto(photoUri)} style={styles.choice} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-around' },
  frame: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  controls: {
    minHeight: 112,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  shutter: { width: 76, height: 76, padding: 4, borderWidth: 3, borderRadius: PILL_RADIUS },
  shutterCore: { flex: 1, borderRadius: PILL_RADIUS },
  choice: { flex: 1 },
});
