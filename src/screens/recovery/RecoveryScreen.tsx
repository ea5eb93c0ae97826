import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StatusMessage} from '../../components/StatusMessage';
import {TopBar} from '../../components/TopBar';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {radii, spacing} from '../../theme';
import {SosBanner} from '../sos/SosBanner';
import {SosButton} from '../sos/SosButton';

interface RecoveryScreenProps {
  isSosAvailable: boolean;
  onRetry: () => void;
}

export const RecoveryScreen = ({
  isSosAvailable,
  onRetry,
}: RecoveryScreenProps) => {
  const {t} = useTranslation('recovery');
  const openLegalPage = useOpenLegalPage();
  useAnnouncement(t('title'));

  return (
    <Screen color="brand">
      <TopBar>{isSosAvailable && <SosButton />}</TopBar>
      {isSosAvailable && <SosBanner />}
      <ScrollContent>
        <Card style={styles.card}>
          <StatusMessage
            icon="refresh"
            tone="warning"
            title={t('title')}
            message={t('message')}
            action={{label: t('retry'), onPress: onRetry}}
          />
          <Button
            variant="text"
            label={t('contactSupport')}
            onPress={() => openLegalPage('support')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: spacing.xl, borderRadius: radii.largeCard},
});
