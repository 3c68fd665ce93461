import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { findHoldWithLink } from '../../domain/link/findHoldWithLink';
import { parseLink } from '../../domain/link/parseLink';
import { findById, removeById } from '../../domain/records';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';

interface DuplicateNoticeProps {
  draftId: string;
  urlText: string;
}

export function DuplicateNotice({ draftId, urlText }: DuplicateNoticeProps): ReactElement | null {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const holds = useAppData(data => data.holds);
  const duplicate = useMemo(() => {
    const url = parseLink(urlText);
    const isNewLink = url !== null && url !== findById(holds, draftId)?.url;
    return isNewLink ? findHoldWithLink(removeById(holds, draftId), url) : null;
  }, [holds, draftId, urlText]);
  if (duplicate === null) {
    return null;
  }
  const { id: holdId, decidedAt } = duplicate;
  return (
    <Notice
      icon="repeat-outline"
      tone="accent"
      message={
        decidedAt === null
          ? t('duplicate.active')
          : t('duplicate.skipped', { date: formatDate(decidedAt) })
      }
      action={{
        label: t('duplicate.open'),
        onPress: () => navigation.navigate('HoldDetail', { holdId }),
      }}
    />
  );
}
