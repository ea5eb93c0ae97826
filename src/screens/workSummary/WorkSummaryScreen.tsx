import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FilterChipGroup} from '../../components/FilterChipGroup';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useLocale} from '../../context/LocaleProvider';
import {useTimeSelector} from '../../hooks/useCurrentTime';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas} from '../../store/selectors';
import {spacing} from '../../theme';
import {getDateInZone} from '../../utils/spaTime';
import {ExportButton} from './ExportButton';
import {changePeriodUnit, getPeriod, PERIOD_UNITS} from './period';
import {PeriodReport} from './PeriodReport';
import {SpaFilter} from './SpaFilter';
import {useWorkSummary} from './useWorkSummary';

export const WorkSummaryScreen = () => {
  const {t} = useTranslation('workSummary');
  const locale = useLocale();
  const spas = useAppSelector(selectApprovedSpas);
  // The latest date at any spa, so that no served booking lies in a future period.
  const today = useTimeSelector(now => {
    const spaDates = spas.map(({timezone}) => getDateInZone(now, timezone));
    return spaDates.sort().at(-1) ?? getDateInZone(now, locale.timeZone);
  });

  const [period, setPeriod] = useState(() => getPeriod('week', today));
  const [spaId, setSpaId] = useState<string>();
  const spa = spas.find(({id}) => id === spaId);
  const query = useWorkSummary(period, spa?.id);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen>
      <LastUpdatedBanner query={query} />
      <ScrollContent refreshControl={refreshControl}>
        <View style={styles.filters}>
          <FilterChipGroup
            label={t('periodLabel')}
            options={PERIOD_UNITS}
            selectedOption={period.unit}
            getLabel={unit => t(`units.${unit}`)}
            onSelect={unit => setPeriod(changePeriodUnit(period, unit, today))}
          />
          {spas.length > 1 && (
            <SpaFilter spas={spas} selectedSpa={spa} onSelect={setSpaId} />
          )}
        </View>
        <PeriodReport
          query={query}
          period={period}
          today={today}
          spaId={spa?.id}
          onChangePeriod={setPeriod}
        />
        {query.currentData?.servedCount ? (
          <ExportButton period={period} spa={spa} />
        ) : null}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
