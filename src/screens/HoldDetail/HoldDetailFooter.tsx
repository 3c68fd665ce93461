import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
import type { Hold } from '../../domain/hold/hold';

interface HoldDetailFooterProps {
  hold: Hold;
  onDecide: () => void;
}

export function HoldDetailFooter({ hold, onDecide }: HoldDetailFooterProps): ReactElement {
  const { t } = useTranslation(['holdDetail', 'common']);
  const navigation = useNavigation();
  const { url, status } = hold;
  return (
    <ScreenFooter>
      {status === 'ready' && <Button label={t('decideNow')} onPress={onDecide} />}
      {url !== null && (
        <Button
          label={t('common:actions.openLink')}
          variant={status === 'ready' ? 'text' : 'secondary'}
          onPress={() => navigation.navigate('Browser', { url })}
        />
      )}
      <UndoButton hold={hold} />
    </ScreenFooter>
  );
}
