import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { MAX_GOAL_NAME_LENGTH } from '../../domain/goal/goal';
import type { GoalFormErrors } from '../../domain/goal/goalForm';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace';
import { useGoal } from '../../libs/hooks/useAppStore';
import { useScrollIntoView } from '../../libs/hooks/useScrollIntoView';
import type { StackScreenProps } from '../../navigation/routes';
import { AssignHoldsSwitch } from './AssignHoldsSwitch';
import { EmojiPicker } from './EmojiPicker';
import { GoalFormGuard } from './GoalFormGuard';
import { QueuedShareNotice } from './QueuedShareNotice';
import { TargetSection } from './TargetSection';
import { useGoalForm } from './useGoalForm';

export function GoalFormScreen({ route }: StackScreenProps<'GoalForm'>): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const nameRef = useRef<TextInput>(null);
  const targetRef = useRef<TextInput>(null);
  const emojiRef = useRef<TextInput>(null);
  const [isEmojiFocused, setIsEmojiFocused] = useState(false);
  const { scrollViewRef, onViewportLayout, onSectionLayout } = useScrollIntoView(isEmojiFocused);

  function focusFirstInvalidInput({ name, target }: GoalFormErrors): void {
    if (name) {
      nameRef.current?.focus();
    } else if (target) {
      targetRef.current?.focus();
    } else {
      emojiRef.current?.focus();
    }
  }

  const form = useGoalForm(useGoal(route.params?.goalId ?? null), focusFirstInvalidInput);
  const { mode, values, errors, changeValues } = form;
  const nameLengths = { length: collapseWhitespace(values.name).length, max: MAX_GOAL_NAME_LENGTH };
  return (
    <Screen>
      <ScreenHeader dismissal="close" title={t(`form.title.${mode}`)} />
      <ScreenBody
        ref={scrollViewRef}
        onLayout={onViewportLayout}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.body}
      >
        <QueuedShareNotice />
        <TextField
          ref={nameRef}
          label={t('form.name.label')}
          placeholder={t('form.name.placeholder')}
          value={values.name}
          onChangeText={name => changeValues({ name })}
          autoFocus={mode === 'create'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => targetRef.current?.focus()}
          error={errors.name && t(`common:nameErrors.${errors.name}`, nameLengths)}
        />
        <TargetSection form={form} inputRef={targetRef} />
        {mode === 'create' && <AssignHoldsSwitch form={form} />}
        <EmojiPicker
          text={values.emojiText}
          isInvalid={errors.emoji !== undefined}
          inputRef={emojiRef}
          onChangeText={emojiText => changeValues({ emojiText })}
          onFieldFocusChange={setIsEmojiFocused}
          onFieldLayout={onSectionLayout}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('form.save')} onPress={form.saveGoal} />
      </ScreenFooter>
      <GoalFormGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 4, gap: 24 },
});
