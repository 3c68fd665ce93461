import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';

interface RangePagerProps {
  analytics: Analytics;
  label: string;
  /** Without `anchorMs`, the range ends with the current period. */
  onChange: (anchorMs?: number) => void;
  isCurrentRange: boolean;
}

export function RangePager({
  analytics: { unit, earlierAnchorMs, laterAnchorMs },
  label,
  isCurrentRange,
  onChange,
}: RangePagerProps): ReactElement {
  const { t } = useTranslation('analytics');
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t(`pager.earlier.${unit}`)}
        isDisabled={earlierAnchorMs === undefined}
        onPress={() => onChange(earlierAnchorMs)}
      />
      {isCurrentRange ? (
        <AppText variant="caption" weight="semibold" isCentered style={styles.label}>
          {label}
        </AppText>
      ) : (
        <ResetButton label={label} onPress={() => onChange()} />
      )}
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t(`pager.later.${unit}`)}
        isDisabled={laterAnchorMs === undefined}
        onPress={() => onChange(laterAnchorMs)}
      />
    </View>
  );
}

/** Replaces the label after paging, and has the screen reader speak each new range. */
function ResetButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('analytics');
  useAnnouncement(label);
  return (
    <Touchable onPress={onPress} style={styles.resetButton}>
      <AppText variant="caption" weight="semibold" isCentered>
        {label}
      </AppText>
      <AppText variant="footnote" weight="semibold" color="accentText" isCentered>
        {t('pager.reset')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: 6, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  resetButton: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
