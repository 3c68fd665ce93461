import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionFailureContext, type ActionFailure } from '../libs/hooks/useAction';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE } from '../libs/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

/** Shows the failure of any `useAction` below it as a banner with Retry. */
export function ActionFailureProvider({ children }: { children: ReactNode }): ReactElement {
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  return (
    <ActionFailureContext value={setFailure}>
      {children}
      {failure && <FailureBanner failure={failure} onDismiss={() => setFailure(null)} />}
    </ActionFailureContext>
  );
}

interface FailureBannerProps {
  failure: ActionFailure;
  onDismiss: () => void;
}

function FailureBanner({ failure, onDismiss }: FailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  useAnnouncement(failure.message);
  return (
    <Card color="textPrimary" style={[styles.banner, { top }]}>
      <AppText
        role="alert"
        variant="caption"
        color="background"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {failure.message}
      </AppText>
      <TextButton label={t('actions.retry')} color="background" onPress={failure.retry} />
      <IconButton
        icon="close"
        size={20}
        color="background"
        label={t('actions.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 12,
    right: 12,
    marginTop: HEADER_HEIGHT,
    paddingVertical: 10,
    paddingEnd: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1 },
});
