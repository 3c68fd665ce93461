import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../libs/hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ navigation }: StackScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'camera' });
  const { linking } = useServices();
  const permission = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const errorCode = permission === 'denied' ? 'denied' : 'unavailable';

  function returnPhoto(photoUri: string): void {
    navigation.dispatch(StackActions.popTo('Capture', { photoUri }, { merge: true }));
  }

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={t('title')} />
      {permission === 'denied' || isUnavailable ? (
        <ScreenBody>
          <EmptyState
            icon="camera-outline"
            title={t(`${errorCode}.title`)}
            message={t(`${errorCode}.message`)}
          >
            {errorCode === 'denied' && (
              <Button label={t('denied.openSettings')} onPress={() => linking.openAppSettings()} />
            )}
            <Button label={t('goBack')} variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      ) : (
        <Viewfinder
          hasPermission={permission === 'granted'}
          onUsePhoto={returnPhoto}
          onUnavailable={() => setIsUnavailable(true)}
        />
      )}
    </Screen>
  );
}
