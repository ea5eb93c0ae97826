import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {type LegalPage, useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {spacing} from '../../theme';

const PAGES: LegalPage[] = ['privacy', 'terms', 'support'];

export const LegalFooter = () => {
  const {t} = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.footer}>
      <AppText variant="label" color="textSecondary" isCentered>
        {t('audience')}
      </AppText>
      <View style={styles.links}>
        {PAGES.map(page => (
          <Button
            key={page}
            role="link"
            variant="text"
            isCompact
            label={t(`legalLinks.${page}`)}
            onPress={() => openLegalPage(page)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {marginTop: 'auto', paddingTop: spacing.gap},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {paddingHorizontal: spacing.sm},
});
