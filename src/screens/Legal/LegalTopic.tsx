import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { legal } from '../../libs/i18n/en/legal';

interface LegalTopicProps {
  topic: keyof typeof legal.topics;
  icon: IconName;
}

export function LegalTopic({ topic, icon }: LegalTopicProps): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <View style={styles.topic}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="accentText" />
        <AppText role="heading" weight="semibold" style={styles.title}>
          {t(`topics.${topic}.title`)}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {t(`topics.${topic}.text`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { paddingVertical: 16, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
