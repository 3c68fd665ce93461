import type { ReactElement } from 'react';
import { AppText } from '../../src/components/AppText';
import { MAX_BAR_FONT_SCALE } from '../../src/libs/theme';

export function FakeAdBanner(): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      Borrow it from your library
    </AppText>
  );
}
