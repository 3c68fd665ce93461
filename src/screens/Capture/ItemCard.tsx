import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { HoldThumbnail } from '../../components/HoldImage';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { DraftErrors } from '../../domain/draft/validateDraft';
import { MAX_TITLE_LENGTH } from '../../domain/hold/hold';
import { MAX_URL_LENGTH } from '../../domain/link/parseLink';
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, TEXT_STYLES } from '../../libs/theme';
import type { DraftEditor } from '../../store/capture/draftEditor';
import type { InputRefs } from './inputRefs';

const MAX_TITLE_LINE_COUNT = 4;

interface ItemCardProps extends InputRefs {
  editor: DraftEditor;
  errors: DraftErrors;
  onPressPhoto: () => void;
}

/** The photo, the title and the link. */
export function ItemCard({
  editor,
  errors,
  titleRef,
  priceRef,
  linkRef,
  onPressPhoto,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation('capture');
  const draft = useStore(editor.state, state => state.draft);
  const [isInitiallyBlank] = useState(draft.title === '' && draft.urlText === '');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable aria-label={t('photo.choose')} onPress={onPressPhoto} style={styles.photo}>
          <HoldThumbnail hold={draft} size={76} />
        </Touchable>
        <View style={styles.fields}>
          <View>
            {/* This invisible copy sizes the input, also when autofill rather than typing set it. */}
            <AppText
              aria-hidden
              variant="section"
              numberOfLines={MAX_TITLE_LINE_COUNT}
              style={[styles.titleFrame, styles.titleSizer]}
            >
              {draft.title || t('title.placeholder')}
            </AppText>
            <AppTextInput
              ref={titleRef}
              aria-label={t('title.label')}
              placeholder={t('title.placeholder')}
              value={draft.title}
              onChangeText={text => editor.changeText('title', text)}
              onSubmitEditing={() => priceRef.current?.focus()}
              autoFocus={isInitiallyBlank}
              multiline
              blurOnSubmit
              submitBehavior="submit"
              enterKeyHint="next"
              maxFontSizeMultiplier={MAX_FONT_SCALES.section}
              style={[TEXT_STYLES.section, StyleSheet.absoluteFill, styles.titleFrame]}
            />
          </View>
          <View style={styles.linkLine}>
            <Icon name="link-outline" size={17} color="textMuted" />
            <AppTextInput
              ref={linkRef}
              aria-label={t('link.label')}
              placeholder={t('link.placeholder')}
              value={draft.urlText}
              onChangeText={text => editor.changeText('urlText', text)}
              onBlur={editor.fillFromLink}
              color="textMuted"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              selectTextOnFocus
              enterKeyHint="done"
              style={styles.link}
            />
          </View>
        </View>
      </View>
      {(errors.title || errors.url) && (
        <View style={styles.errors}>
          {errors.title && (
            <FieldError
              message={t(`title.${errors.title}`, {
                length: draft.title.length,
                max: MAX_TITLE_LENGTH,
              })}
            />
          )}
          {errors.url && <FieldError message={t(`link.${errors.url}`, { max: MAX_URL_LENGTH })} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 0 },
  row: { flexDirection: 'row', gap: 12 },
  photo: { marginVertical: 12, alignSelf: 'flex-start' },
  fields: { flex: 1, justifyContent: 'center' },
  titleFrame: { minHeight: MIN_TOUCH_SIZE, paddingTop: 16, verticalAlign: 'top' },
  titleSizer: { opacity: 0 },
  linkLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, fontSize: TEXT_STYLES.caption.fontSize },
  errors: { paddingHorizontal: 4, paddingBottom: 12, gap: 4 },
});
