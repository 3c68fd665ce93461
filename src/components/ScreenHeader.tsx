import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../libs/theme';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';

interface HeaderBarProps {
  title?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

interface ScreenHeaderProps extends Omit<HeaderBarProps, 'leading'> {
  /** A screen that slides up is closed, and a pushed one goes back. */
  dismissal?: 'back' | 'close';
}

export function ScreenHeader({ dismissal = 'back', ...barProps }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissButton = (
    <IconButton
      icon={dismissal === 'back' ? 'chevron-back' : 'close'}
      size={26}
      label={t(`actions.${dismissal}`)}
      onPress={navigation.goBack}
    />
  );
  return <HeaderBar leading={dismissButton} {...barProps} />;
}

export function TabHeader({ title }: { title: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      title={title}
      leading={
        <View style={styles.brandMark}>
          <BrandMark size={28} />
        </View>
      }
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('actions.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: HEADER_HEIGHT, paddingHorizontal: 10, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  brandMark: { paddingStart: 9 },
});
