import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../libs/theme';
import { AppText } from './AppText';

/** The release build's `AdSlot`. It makes no request. */
export function HouseAd(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      color="textMuted"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {t('houseAd')}
    </AppText>
  );
}
