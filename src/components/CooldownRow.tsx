import type { ReactElement } from 'react';
import { formatCooldown } from '../libs/format/formatDuration';
import { useTier } from '../libs/hooks/useAppStore';
import { usePaywall } from '../libs/hooks/usePaywall';
import { useSheetVisibility } from '../libs/hooks/useSheetVisibility';
import { CooldownSheet } from './CooldownSheet';
import { ListRow } from './ListRow';

interface CooldownRowProps {
  label: string;
  cooldownHours: number;
  startMs?: number;
  onChange: (cooldownHours: number) => void;
}

/** Opens the cooldown picker on Plus, and the Paywall before it on free. */
export function CooldownRow({ label, onChange, ...cooldown }: CooldownRowProps): ReactElement {
  const { hasCustomCooldowns } = useTier();
  const openPaywall = usePaywall();
  const { openSheet, sheetProps } = useSheetVisibility();
  return (
    <>
      <ListRow
        icon="hourglass-outline"
        label={label}
        value={formatCooldown(cooldown.cooldownHours)}
        hasPlusBadge={!hasCustomCooldowns}
        onPress={hasCustomCooldowns ? openSheet : () => openPaywall('customCooldown', openSheet)}
      />
      <CooldownSheet {...cooldown} {...sheetProps} onSelect={onChange} />
    </>
  );
}
