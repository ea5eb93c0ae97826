import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AvailabilityOverride} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {useLocale} from '../../context/LocaleProvider';
import {useHasRoomForIcons} from '../../hooks/useHasRoomForIcons';
import {spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {includesDate} from './dateRange';
import {getOverrideKind} from './overrides';
import {describeOverride, formatDateRange} from './overrideText';

interface OverrideCardProps {
  override: AvailabilityOverride;
  today: string;
}

const KIND_ICONS = {
  daysOff: {icon: 'beach', tone: 'primary'},
  hours: {icon: 'clock-edit-outline', tone: 'warning'},
} as const;

export const OverrideCard = ({override, today}: OverrideCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const hasRoomForIcons = useHasRoomForIcons();

  return (
    <Card
      onPress={() =>
        navigation.navigate('TimeOffEditor', {overrideId: override.id})
      }
      style={styles.card}>
      {hasRoomForIcons && (
        <IconTile {...KIND_ICONS[getOverrideKind(override)]} />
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
      {hasRoomForIcons && <Icon name="chevron-right" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1, gap: 2},
});
