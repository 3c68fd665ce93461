import type { ReactElement } from 'react';
import { HoldRow } from '../../components/HoldRow';
import { ProgressRing } from '../../components/ProgressRing';
import type { Hold } from '../../domain/hold/hold';
import { useCountdown } from '../../libs/hooks/useCountdown';
import { useFormatter } from '../../libs/hooks/useFormatter';

export function WaitingRow({ hold }: { hold: Hold }): ReactElement {
  const { formatLowerPrice } = useFormatter();
  const { text, progress } = useCountdown(hold);
  return (
    <HoldRow
      hold={hold}
      thumbnailSize={60}
      caption={text}
      captionIcon={<ProgressRing progress={progress} size={16} strokeWidth={3} />}
      footnote={formatLowerPrice(hold)}
    />
  );
}
