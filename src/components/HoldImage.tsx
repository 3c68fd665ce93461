import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Hold } from '../domain/hold/hold';
import { useServices } from '../libs/hooks/useAppStore';
import { FIELD_RADIUS, useColors, type ColorName } from '../libs/theme';
import { getCategoryIcon } from './categoryIcons';
import { Icon } from './Icon';

const BACKDROP_BLUR_RADIUS = 40;

interface HoldImageProps {
  hold: Pick<Hold, 'imagePath' | 'category'>;
  iconSize: number;
  /** Shows the whole photo over a blurred copy, for frames much wider than a product photo. */
  isUncropped?: boolean;
  tileColor?: ColorName;
  style: StyleProp<ViewStyle>;
}

/** The hold's photo, or its category tile when it has none or the file cannot be shown. */
export function HoldImage({
  hold,
  iconSize,
  isUncropped = false,
  tileColor = 'accentSurface',
  style,
}: HoldImageProps): ReactElement {
  const colors = useColors();
  const { photoStorage } = useServices();
  const [failedImagePath, setFailedImagePath] = useState<string | null>(null);
  const { imagePath, category } = hold;

  if (imagePath === null || imagePath === failedImagePath) {
    return (
      <View
        testID="category-tile"
        style={[styles.frame, { backgroundColor: colors[tileColor] }, style]}
      >
        <Icon name={getCategoryIcon(category)} size={iconSize} color="accentText" />
      </View>
    );
  }
  const source = { uri: photoStorage.getPhotoUri(imagePath) };
  return (
    <View
      style={[
        styles.frame,
        styles.hairline,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {isUncropped && (
        <Image
          source={source}
          blurRadius={BACKDROP_BLUR_RADIUS}
          resizeMode="stretch"
          style={styles.image}
        />
      )}
      <Image
        testID="hold-photo"
        accessibilityIgnoresInvertColors
        source={source}
        resizeMode={isUncropped ? 'contain' : 'cover'}
        onError={() => setFailedImagePath(imagePath)}
        style={styles.image}
      />
    </View>
  );
}

interface HoldThumbnailProps extends Pick<HoldImageProps, 'hold' | 'tileColor'> {
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function HoldThumbnail({ size, style, ...imageProps }: HoldThumbnailProps): ReactElement {
  return (
    <HoldImage
      {...imageProps}
      iconSize={size * 0.42}
      style={[styles.thumbnail, { width: size, height: size }, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hairline: { borderWidth: StyleSheet.hairlineWidth },
  image: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  thumbnail: { borderRadius: FIELD_RADIUS },
});
