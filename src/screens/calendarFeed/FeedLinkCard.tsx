import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {StatusMessage} from '../../components/StatusMessage';
import {showErrorToast} from '../../components/toasts';
import {useStyles} from '../../context/AppThemeProvider';
import {useServices} from '../../context/ServicesProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing, type Theme} from '../../theme';

interface FeedLinkCardProps {
  url: string;
}

export const FeedLinkCard = ({url}: FeedLinkCardProps) => {
  const {t} = useTranslation('calendarFeed');
  const {browser, sharing} = useServices();
  const styles = useStyles(createStyles);
  const [hasCalendarApp, setHasCalendarApp] = useState(true);
  const helpMessage = hasCalendarApp ? undefined : t('on.noCalendarApp');
  useAnnouncement(helpMessage);

  const addToCalendar = async (): Promise<void> => {
    // A calendar app subscribes to a webcal: URL, but imports an https: URL only once.
    const subscriptionUrl = url.replace(/^https?:/, 'webcal:');
    setHasCalendarApp(await browser.openExternalUrl(subscriptionUrl));
  };

  return (
    <Card style={styles.card}>
      <StatusMessage
        icon="calendar-check-outline"
        tone="success"
        title={t('on.title')}
        message={t('on.message')}
      />
      <Button
        label={t('on.add')}
        icon="calendar-plus"
        onPress={addToCalendar}
      />
      {helpMessage ? (
        <Notice
          icon="information-outline"
          tone="warning"
          message={helpMessage}
        />
      ) : null}
      <Button
        label={t('on.share')}
        icon="share-variant-outline"
        variant="tonal"
        onPress={() => sharing.shareLink(url).catch(showErrorToast)}
      />
      <View style={styles.link}>
        <AppText variant="caption" color="textSecondary">
          {t('on.linkLabel')}
        </AppText>
        <AppText selectable variant="label">
          {url}
        </AppText>
      </View>
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {gap: spacing.sm},
    link: {
      gap: 2,
      padding: spacing.gap,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.inputBackground,
    },
  });
