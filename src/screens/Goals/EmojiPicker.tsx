import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_GOAL_EMOJI_LENGTH } from '../../domain/goal/goal';
import { findTrailingEmoji } from '../../domain/goal/goalEmoji';
import { PILL_RADIUS, useColors } from '../../libs/theme';
import { GoalSymbol } from './GoalSymbol';

const PALETTE_ROWS = [
  [null, '✈️', '🏖️', '🏠', '🚗', '🚲'],
  ['💰', '☂️', '🎓', '💻', '🎸', '📷'],
  ['💍', '👶', '🐶', '🎁', '⛺', '🌱'],
];

interface EmojiPickerProps {
  text: string;
  isInvalid: boolean;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onFieldFocusChange: (isFocused: boolean) => void;
  onFieldLayout: (event: LayoutChangeEvent) => void;
}

export function EmojiPicker({
  text,
  isInvalid,
  inputRef,
  onChangeText,
  onFieldFocusChange,
  onFieldLayout,
}: EmojiPickerProps): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <>
      <View role="radiogroup" aria-label={t('form.emoji.label')} style={styles.palette}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {t('form.emoji.label')}
        </AppText>
        {PALETTE_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(emoji => (
              <EmojiOption
                key={emoji}
                emoji={emoji}
                isSelected={text.trim() === (emoji ?? '')}
                onPress={() => onChangeText(emoji ?? '')}
              />
            ))}
          </View>
        ))}
      </View>
      <View
        onLayout={onFieldLayout}
        onFocus={() => onFieldFocusChange(true)}
        onBlur={() => onFieldFocusChange(false)}
      >
        <TextField
          ref={inputRef}
          label={t('form.emoji.custom')}
          placeholder={t('form.emoji.placeholder')}
          value={text}
          // A typed emoji replaces the current one, so the field briefly holds both.
          maxLength={2 * MAX_GOAL_EMOJI_LENGTH}
          onChangeText={typedText => onChangeText(findTrailingEmoji(typedText) ?? typedText)}
          selectTextOnFocus
          returnKeyType="done"
          error={isInvalid ? t('form.emoji.invalid') : undefined}
        />
      </View>
    </>
  );
}

interface EmojiOptionProps {
  emoji: string | null;
  isSelected: boolean;
  onPress: () => void;
}

function EmojiOption({ emoji, isSelected, onPress }: EmojiOptionProps): ReactElement {
  const { t } = useTranslation('goals');
  const colors = useColors();
  const optionStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.textPrimary : colors.surface,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={emoji ?? t('form.emoji.none')}
      onPress={onPress}
      style={[styles.option, optionStyle]}
    >
      <GoalSymbol emoji={emoji} size={40} fill="surface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  palette: { gap: 8 },
  label: { marginStart: 4 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  option: {
    flex: 1,
    maxWidth: 50,
    aspectRatio: 1,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
