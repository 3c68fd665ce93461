import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { convertToCooldownInput, parseCooldownInput } from '../domain/hold/cooldownInput';
import { formatCooldown } from '../libs/format/formatDuration';
import { Button } from './Button';
import { Chip } from './Chip';
import { CooldownEndText } from './CooldownEndText';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { TextField } from './TextField';

const PRESET_HOURS = [1, 24, 72, 168, 336, 720];
const UNITS = ['hours', 'days'] as const;

interface CooldownFormProps {
  cooldownHours: number;
  /** The start of a cooldown that is already running. */
  startMs?: number;
  onSelect: (cooldownHours: number) => void;
}

/** Closes itself when a preset is pressed or a custom length is confirmed. */
export function CooldownSheet({
  isVisible,
  onClose,
  onSelect,
  ...formProps
}: CooldownFormProps & SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();

  function selectCooldown(cooldownHours: number): void {
    onClose();
    onSelect(cooldownHours);
  }

  return (
    <Sheet title={t('cooldown.title')} isVisible={isVisible} onClose={onClose}>
      <CooldownForm {...formProps} onSelect={selectCooldown} />
    </Sheet>
  );
}

function CooldownForm({ cooldownHours, startMs, onSelect }: CooldownFormProps): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState(convertToCooldownInput(cooldownHours));
  const selectedHours = parseCooldownInput(input);
  return (
    <>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_HOURS.map(hours => (
          <Chip
            key={hours}
            label={formatCooldown(hours)}
            isSelected={hours === selectedHours}
            onPress={() => onSelect(hours)}
            style={styles.preset}
          />
        ))}
      </View>
      <TextField
        label={t('cooldown.custom')}
        value={input.text}
        onChangeText={text => setInput({ ...input, text })}
        inputMode="numeric"
        selectTextOnFocus
        error={selectedHours === null ? t('cooldown.invalid') : undefined}
        trailing={UNITS.map(unit => (
          <Chip
            key={unit}
            label={t(`cooldown.${unit}`)}
            isSelected={unit === input.unit}
            onPress={() => setInput({ ...input, unit })}
          />
        ))}
      />
      <View style={styles.footer}>
        {selectedHours !== null && (
          <CooldownEndText cooldownHours={selectedHours} startMs={startMs} />
        )}
        <Button
          label={t('actions.done')}
          isDisabled={selectedHours === null}
          onPress={() => onSelect(selectedHours ?? cooldownHours)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  preset: { flexGrow: 1, minWidth: '31%' },
  footer: { marginTop: 4, gap: 8 },
});
