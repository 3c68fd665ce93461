import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import type { DraftErrors } from '../../domain/draft/validateDraft';
import { MAX_TITLE_LENGTH } from '../../domain/hold/hold';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace';
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, TEXT_STYLES, useColors } from '../../libs/theme';
import { useDraftEditor } from './useDraftEditor';

const MAX_LINE_COUNT = 3;
const MAX_FOCUSED_LINE_COUNT = 5;

interface TitleFieldProps {
  inputRef: Ref<TextInput>;
  error: DraftErrors['title'];
  autoFocus: boolean;
  onSubmitEditing: () => void;
}

export function TitleField({ inputRef, error, ...inputProps }: TitleFieldProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const colors = useColors();
  const { editor, draft } = useDraftEditor();
  const [isFocused, setIsFocused] = useState(false);
  const isInputShown = isFocused || draft.title === '';
  return (
    <>
      <View>
        <AppTextInput
          ref={inputRef}
          aria-label={t('title.label')}
          placeholder={t('title.placeholder')}
          value={draft.title}
          onChangeText={text => editor.changeText('title', text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          blurOnSubmit
          submitBehavior="submit"
          enterKeyHint="next"
          maxFontSizeMultiplier={MAX_FONT_SCALES.section}
          style={[TEXT_STYLES.section, StyleSheet.absoluteFill, styles.text]}
          {...inputProps}
        />
        {/* This copy sizes the input, and covers it when unfocused: an input has no ellipsis. */}
        <View
          aria-hidden
          style={[styles.copy, isInputShown ? styles.hidden : { backgroundColor: colors.surface }]}
        >
          <AppText
            variant="section"
            numberOfLines={isFocused ? MAX_FOCUSED_LINE_COUNT : MAX_LINE_COUNT}
            textBreakStrategy="simple"
            style={styles.text}
          >
            {draft.title || t('title.placeholder')}
          </AppText>
        </View>
      </View>
      {error && (
        <FieldError
          message={t(`common:nameErrors.${error}`, {
            length: collapseWhitespace(draft.title).length,
            max: MAX_TITLE_LENGTH,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: MIN_TOUCH_SIZE, paddingTop: 14, verticalAlign: 'top' },
  copy: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
