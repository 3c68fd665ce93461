import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCooldownEnd } from '../domain/hold/cooldown';
import { useMinuteClock } from '../libs/hooks/useClockValue';
import { useFormatter } from '../libs/hooks/useFormatter';
import { MAX_BAR_FONT_SCALE } from '../libs/theme';
import { AppText } from './AppText';

interface CooldownEndTextProps {
  cooldownHours: number;
  /** The default is now. */
  startMs?: number;
}

export function CooldownEndText({ cooldownHours, startMs }: CooldownEndTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatter();
  const nowMs = useMinuteClock(startMs);
  const endsAt = getCooldownEnd(startMs ?? nowMs, cooldownHours, nowMs);
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {endsAt > nowMs
        ? t('cooldown.askAt', { deadline: formatDeadline(endsAt) })
        : t('cooldown.readyNow')}
    </AppText>
  );
}
