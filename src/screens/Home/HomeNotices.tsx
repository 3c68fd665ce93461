import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace';
import { truncateText } from '../../domain/text/truncateText';
import { useAppData } from '../../libs/hooks/useAppStore';

const MAX_DRAFT_TITLE_LENGTH = 40;

export function HomeNotices(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const deferredDrafts = useAppData(data => data.drafts.filter(draft => draft.isDeferred));
  return (
    <View>
      <PermissionNotice style={styles.notice} />
      {deferredDrafts.map(draft => {
        const title = truncateText(collapseWhitespace(draft.title), MAX_DRAFT_TITLE_LENGTH);
        return (
          <Notice
            key={draft.id}
            icon="create-outline"
            message={title === '' ? t('draft.untitled') : t('draft.message', { title })}
            action={{
              label: t('draft.resume'),
              onPress: () => navigation.navigate('Capture', { initialDraft: draft }),
            }}
            style={styles.notice}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
});
