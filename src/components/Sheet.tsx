import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedValue } from '../libs/hooks/useAnimatedValue';
import { SCREEN_MARGIN, TRANSITION_DURATION_MS, useColors } from '../libs/theme';
import { ActionFailureProvider } from './ActionFailureProvider';
import { AppText } from './AppText';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 160;
const SHEET_RADIUS = 28;

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  /** Mounted each time the sheet opens, so their state starts fresh. */
  children: ReactNode;
  /** Takes the full height and leaves scrolling, margins and the bottom inset to the children. */
  isFullHeight?: boolean;
  /** Called once the sheet is gone. iOS cannot present a picker or another sheet before that. */
  onDismissed?: () => void;
}

export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <ActionFailureProvider>
        <SheetPanel {...panelProps} />
      </ActionFailureProvider>
    </Modal>
  );
}

function SheetPanel({
  title,
  children,
  isFullHeight = false,
  onClose,
  onDismissed,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useAnimatedValue(SLIDE_DISTANCE, 0, TRANSITION_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // Modal keeps its children mounted until the native dismissal has finished.
  const handleUnmount = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => handleUnmount(), []);

  // A share or a notification can open another screen, which the sheet would otherwise cover.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const bottomPadding = isFullHeight ? 0 : insets.bottom;
  const panelStyle = {
    marginTop: insets.top + 12,
    paddingBottom: bottomPadding,
    backgroundColor: colors.background,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomPadding}
      style={styles.container}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.fill, panelStyle, slideStyle]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('actions.dismiss')}
            onPress={onClose}
          />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
      <DoubleTapBlocker />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.55 },
  panel: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  fill: { flex: 1 },
  header: {
    paddingTop: 14,
    paddingBottom: 4,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 10,
    flexDirection: 'row',
  },
  title: { flex: 1, marginVertical: 8 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 16 },
});
