import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getNumberFormat } from '../../domain/money/numberFormats';
import { useFormatter } from '../../libs/hooks/useFormatter';

const ROWS = [
  { name: 'holds', icon: 'hourglass-outline' },
  { name: 'goals', icon: 'flag-outline' },
  { name: 'photos', icon: 'images-outline' },
  { name: 'pricePoints', icon: 'pricetag-outline' },
] as const;

interface CountGroupProps {
  title: string;
  counts: Partial<Record<(typeof ROWS)[number]['name'], number>>;
}

/** Lists the counts above zero, and renders nothing when there is none. */
export function CountGroup({ title, counts }: CountGroupProps): ReactElement | null {
  const { t } = useTranslation('transfer', { keyPrefix: 'import' });
  const numberFormat = getNumberFormat(useFormatter().locale);
  const rows = ROWS.map(row => ({ ...row, count: counts[row.name] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  return rows.length === 0 ? null : (
    <RowGroup title={title}>
      {rows.map(({ name, icon, count }) => (
        <ListRow key={name} icon={icon} label={t(name)} value={numberFormat.format(count)} />
      ))}
    </RowGroup>
  );
}
