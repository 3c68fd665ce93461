import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { APPEARANCES, type Appearance } from '../../domain/settings/settings';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'contrast-outline',
};

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const selectedAppearance = useAppData(data => data.settings.appearance);
  const updatePreferences = useAction(useActions().updatePreferences);
  return (
    <View role="radiogroup">
      <RowGroup title={t('appearance.title')}>
        {APPEARANCES.map(appearance => (
          <OptionRow
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            label={t(`appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => updatePreferences({ appearance })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
