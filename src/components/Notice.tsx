import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  icon,
  message,
  tone = 'neutral',
  action,
  style,
}: NoticeProps): ReactElement {
  return (
    <Card
      color={TONE_COLORS[tone].fill}
      style={[styles.notice, action && styles.withAction, style]}
    >
      <Icon name={icon} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center' },
  withAction: { paddingEnd: 6 },
  message: { flex: 1, marginStart: 12, marginVertical: 3 },
});
