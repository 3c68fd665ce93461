import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomInset } from '../../components/BottomInset';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface LegalPageProps {
  page: 'privacy' | 'terms';
  icon: IconName;
  children: ReactNode;
}

export function LegalPage({ page, icon, children }: LegalPageProps): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Screen extendsToBottom>
      <ScreenHeader title={t(`${page}.title`)} />
      <ScreenBody contentContainerStyle={styles.body}>
        <View style={styles.introduction}>
          <IconTile icon={icon} size={72} isRound />
          <AppText role="heading" variant="heading" isCentered style={styles.headline}>
            {t(`${page}.headline`)}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t(`${page}.summary`)}
          </AppText>
        </View>
        {children}
        <BottomInset />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 8, paddingBottom: 0, gap: 24 },
  introduction: { alignItems: 'center', gap: 6 },
  headline: { marginTop: 10 },
});
