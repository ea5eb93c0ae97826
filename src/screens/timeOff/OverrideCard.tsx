import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AvailabilityOverride} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/capitalization';
import {includesDate} from './dateRange';
import {describeOverride, formatDateRange} from './overrideText';

interface OverrideCardProps {
  override: AvailabilityOverride;
  today: string;
}

export const OverrideCard = ({override, today}: OverrideCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();

  return (
    <Card
      onPress={() =>
        navigation.navigate('TimeOffEditor', {overrideId: override.id})
      }
      style={styles.card}>
      {override.ranges.length === 0 ? (
        <IconTile icon="beach" />
      ) : (
        <IconTile icon="clock-edit-outline" tone="warning" />
      )}
      <View style={styles.text}>
        {includesDate(override, today) && (
          <AppText variant="overline" color="primary">
            {t('relativeDate.today')}
          </AppText>
        )}
        <AppText variant="bodyStrong">
          {capitalizeFirstLetter(formatDateRange(override, today, locale))}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {describeOverride(override, locale)}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1, gap: 2},
});
