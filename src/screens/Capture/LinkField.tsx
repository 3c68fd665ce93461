import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import type { DraftErrors } from '../../domain/draft/validateDraft';
import { getDisplayHost, MAX_URL_LENGTH, parseLink } from '../../domain/link/parseLink';
import { MIN_TOUCH_SIZE, TEXT_STYLES, useColors } from '../../libs/theme';
import { useDraftEditor } from './useDraftEditor';

/** Moves the text toward the title, while the input keeps the height of a touch target. */
const BOTTOM_PADDING = 12;

interface LinkFieldProps {
  inputRef: Ref<TextInput>;
  error: DraftErrors['url'];
}

/** Shows only the host name of a valid link, until it is focused. */
export function LinkField({ inputRef, error }: LinkFieldProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'link' });
  const colors = useColors();
  const { editor, draft } = useDraftEditor();
  const [isFocused, setIsFocused] = useState(false);
  const { urlText } = draft;
  const host = useMemo(() => getDisplayHost(parseLink(urlText) ?? ''), [urlText]);

  function handleBlur(): void {
    setIsFocused(false);
    editor.fillFromLink();
  }

  return (
    <>
      <View style={styles.line}>
        <View style={styles.icon}>
          <Icon name="link-outline" size={17} color="textMuted" />
        </View>
        <View style={styles.field}>
          <AppTextInput
            ref={inputRef}
            aria-label={t('label')}
            placeholder={t('placeholder')}
            value={urlText}
            onChangeText={text => editor.changeText('urlText', text)}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
            style={styles.input}
          />
          {host !== '' && !isFocused && (
            <View aria-hidden style={[styles.host, { backgroundColor: colors.surface }]}>
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {host}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {error && (
        <View style={styles.error}>
          <FieldError message={t(error, { max: MAX_URL_LENGTH })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  icon: { paddingBottom: BOTTOM_PADDING },
  field: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: BOTTOM_PADDING,
    fontSize: TEXT_STYLES.caption.fontSize,
  },
  host: {
    position: 'absolute',
    inset: 0,
    paddingBottom: BOTTOM_PADDING,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  error: { marginTop: -BOTTOM_PADDING, marginBottom: BOTTOM_PADDING, pointerEvents: 'none' },
});
