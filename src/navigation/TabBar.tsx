import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PlusBadge } from '../components/PlusBadge';
import { TAB_ROLE } from '../components/tabRole';
import { Touchable } from '../components/Touchable';
import { useTier } from '../libs/hooks/useAppStore';
import { useIsNarrowWindow } from '../libs/hooks/useIsNarrowWindow';
import { useOpenCapture } from '../libs/hooks/useOpenCapture';
import { MIN_TOUCH_SIZE, PILL_RADIUS, useColors } from '../libs/theme';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Goals: 'flag',
  History: 'time',
  Analytics: 'stats-chart',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openCapture = useOpenCapture();

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  const barStyle = {
    paddingBottom: insets.bottom,
    borderColor: colors.border,
    backgroundColor: colors.background,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {tabs.slice(0, 2)}
      <Touchable aria-label={t('tabs.add')} onPress={openCapture} style={styles.item}>
        <View style={[styles.addButton, { backgroundColor: colors.textPrimary }]}>
          <Icon name="add" size={28} color="background" />
        </View>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { hasAnalytics } = useTier();
  const isNarrow = useIsNarrowWindow();
  const isLocked = name === 'Analytics' && !hasAnalytics;
  const color = isSelected ? 'textPrimary' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      accessibilityHint={isLocked ? t('needsPlus') : undefined}
      aria-selected={isSelected}
      aria-label={t(`tabs.${name}`)}
      onPress={onPress}
      style={styles.item}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <AppText
        variant="label"
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {t(`tabs.${name}`)}
      </AppText>
      {isLocked && (
        <View style={[styles.badge, isNarrow && styles.narrowBadge]}>
          <PlusBadge />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 5, flexDirection: 'row', borderTopWidth: 1 },
  item: {
    flex: 1,
    height: 58,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  addButton: {
    width: '74%',
    maxWidth: 56,
    height: MIN_TOUCH_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 10.5, letterSpacing: 0.2 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
  badge: { position: 'absolute', top: 2, end: 0 },
  narrowBadge: { top: -7 },
});
