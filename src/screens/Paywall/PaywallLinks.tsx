import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';

export function PaywallLinks(): ReactElement {
  const { t } = useTranslation(['paywall', 'legal']);
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <TextButton label={t('checkout.stayFree')} color="textPrimary" onPress={navigation.goBack} />
      <TextButton
        label={t('legal:terms.title')}
        color="textMuted"
        onPress={() => navigation.navigate('Terms')}
      />
      <TextButton
        label={t('legal:privacy.title')}
        color="textMuted"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    marginHorizontal: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
