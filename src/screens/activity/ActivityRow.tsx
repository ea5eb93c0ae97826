import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ActivityEntry} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {useHasRoomForIcons} from '../../hooks/useHasRoomForIcons';
import {radii, spacing, type Theme} from '../../theme';
import {joinDetails} from '../../utils/text';
import {EntryDetails} from './EntryDetails';
import {ENTRY_ICONS} from './entryIcons';
import {formatEntryAge} from './entryTimes';
import {useOpenRecord} from './useOpenRecord';

interface ActivityRowProps {
  entry: ActivityEntry;
  isUnread: boolean;
  now: number;
}

/** At a font scale of 1. With less room, the age moves below the title. */
const MIN_TITLE_WIDTH = 110;

export const ActivityRow = memo(({entry, isUnread, now}: ActivityRowProps) => {
  const {t} = useTranslation('activity');
  const locale = useLocale();
  const {fontScale} = useWindowDimensions();
  const hasRoomForIcons = useHasRoomForIcons();
  const styles = useStyles(createStyles);
  const openRecord = useOpenRecord(entry);

  return (
    <Card
      onPress={openRecord}
      style={[styles.card, isUnread && styles.unreadCard]}>
      {hasRoomForIcons && <IconTile {...ENTRY_ICONS[entry.type]} />}
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText
            variant="bodyStrong"
            style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
            {t(`titles.${entry.type}`)}
          </AppText>
          <View style={styles.age}>
            <AppText
              variant="caption"
              color={isUnread ? 'primary' : 'textSecondary'}>
              {formatEntryAge(entry.createdAt, now, locale)}
            </AppText>
            {isUnread && (
              <View
                role="img"
                aria-label={t('unread')}
                style={styles.unreadDot}
              />
            )}
          </View>
        </View>
        <AppText variant="label" color="textSecondary">
          {joinDetails(entry.serviceName, entry.spaName)}
        </AppText>
        <EntryDetails entry={entry} />
      </View>
    </Card>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      gap: spacing.gap,
      padding: spacing.gap,
      borderWidth: 1,
      borderColor: colors.surface,
    },
    unreadCard: {borderColor: colors.primary},
    content: {flex: 1, gap: 2},
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    title: {flexGrow: 1},
    age: {flexDirection: 'row', alignItems: 'center', gap: 6},
    unreadDot: {
      width: 10,
      height: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
