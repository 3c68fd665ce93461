import type { ReactElement } from 'react';
import type { RowContentProps } from '../../components/RowContent';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';

interface PreferenceSwitchProps extends Pick<RowContentProps, 'label' | 'icon' | 'description'> {
  preference: 'linkAutofillEnabled' | 'notifyOnEnd' | 'notifyPriceDrop' | 'quietHoursEnabled';
}

export function PreferenceSwitch({ preference, ...content }: PreferenceSwitchProps): ReactElement {
  const isOn = useAppData(data => data.settings[preference]);
  const updatePreferences = useAction(useActions().updatePreferences);
  return (
    <SwitchRow
      {...content}
      isOn={isOn}
      onChange={value => updatePreferences({ [preference]: value })}
    />
  );
}
