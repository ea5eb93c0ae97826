import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useLocale} from '../../context/LocaleProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {getNextPeriod, getPreviousPeriod, type Period} from './period';
import {formatPeriod} from './periodFormat';

interface PeriodHeaderProps {
  period: Period;
  today: string;
  headline?: {label: string; value: string};
  onChangePeriod: (period: Period) => void;
}

export const PeriodHeader = ({
  period,
  today,
  headline,
  onChangePeriod,
}: PeriodHeaderProps) => {
  const {t} = useTranslation('workSummary');
  const title = formatPeriod(period, today, useLocale());
  useAnnouncement(
    headline ? t('datedFigure', {date: title, ...headline}) : title,
  );

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t(`previous.${period.unit}`)}
          onPress={() => onChangePeriod(getPreviousPeriod(period))}
        />
        <AppText
          role="heading"
          variant="labelStrong"
          isCentered
          style={styles.title}>
          {capitalizeFirstLetter(title)}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t(`next.${period.unit}`)}
          disabled={period.to >= today}
          onPress={() => onChangePeriod(getNextPeriod(period))}
        />
      </View>
      {headline && (
        <View accessible style={styles.headline}>
          <AppText variant="display" isCentered>
            {headline.value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {headline.label}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {paddingVertical: spacing.gap},
  headline: {alignSelf: 'center', marginTop: -spacing.gap},
});
