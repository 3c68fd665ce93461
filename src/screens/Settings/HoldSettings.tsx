import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CooldownRow } from '../../components/CooldownRow';
import { DisplayCurrencyRow } from '../../components/DisplayCurrencyRow';
import { RowGroup } from '../../components/RowGroup';
import { getAllowedCooldownHours } from '../../domain/tier/tierRules';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { HourlyPayRow } from './HourlyPayRow';
import { PreferenceSwitch } from './PreferenceSwitch';

export function HoldSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useAppData(data => data.settings);
  const updatePreferences = useAction(useActions().updatePreferences);

  return (
    <RowGroup title={t('holds.title')}>
      <DisplayCurrencyRow label={t('holds.currency')} />
      <CooldownRow
        label={t('holds.defaultWait')}
        cooldownHours={getAllowedCooldownHours(settings, settings.defaultCooldownHours)}
        onChange={defaultCooldownHours => updatePreferences({ defaultCooldownHours })}
      />
      <HourlyPayRow />
      <PreferenceSwitch
        preference="linkAutofillEnabled"
        icon="link-outline"
        label={t('holds.autofill')}
        description={t('holds.autofillDetail')}
      />
    </RowGroup>
  );
}
