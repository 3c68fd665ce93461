import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Hold } from '../domain/hold/hold';
import { useServices } from '../libs/hooks/useAppStore';
import { FIELD_RADIUS, useColors, type ColorName } from '../libs/theme';
import { getCategoryIcon } from './categoryIcons';
import { Icon } from './Icon';

interface HoldImageProps {
  hold: Pick<Hold, 'imagePath' | 'category'>;
  iconSize: number;
  /** Shows the whole photo, for frames that are not square. */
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
      {isUncropped && <Image source={source} style={[styles.image, styles.backdrop]} />}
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
  image: { width: '100%', height: '100%' },
  // The photo's corner, magnified, continues the plain background of a product photo.
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    transform: [{ scale: 200 }],
  },
  thumbnail: { borderRadius: FIELD_RADIUS },
});
