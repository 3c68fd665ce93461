import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useAppData } from '../../libs/hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { PlusConfirmation } from './PlusConfirmation';
import { PlusOffer } from './PlusOffer';

/** Follows the entitlement, so a purchase, a restore and a late approval all end the same way. */
export function PaywallScreen({ route }: StackScreenProps<'Paywall'>): ReactElement {
  const isPlus = useAppData(data => data.settings.isPlus);
  return (
    <Screen>{isPlus ? <PlusConfirmation /> : <PlusOffer reason={route.params.reason} />}</Screen>
  );
}
