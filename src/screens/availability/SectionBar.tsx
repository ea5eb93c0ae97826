import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FilterChipGroup} from '../../components/FilterChipGroup';
import {formatDuration} from '../../i18n/duration';
import {spacing} from '../../theme';

export type Section = 'week' | 'timeOff';

interface SectionBarProps {
  selectedSection: Section;
  weeklyMinutes: number;
  onSelect: (section: Section) => void;
}

const SECTIONS: Section[] = ['week', 'timeOff'];

export const SectionBar = ({
  selectedSection,
  weeklyMinutes,
  onSelect,
}: SectionBarProps) => {
  const {t} = useTranslation('availability');
  return (
    <View style={styles.bar}>
      {/* The bar stays above the list, so large chips scroll instead of taking a second row. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.chips}
        contentContainerStyle={styles.chipsContent}>
        <FilterChipGroup
          label={t('sections.label')}
          options={SECTIONS}
          selectedOption={selectedSection}
          getLabel={section => t(`sections.${section}`)}
          onSelect={onSelect}
        />
      </ScrollView>
      {weeklyMinutes > 0 && (
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          {t('week.total', {duration: formatDuration(weeklyMinutes)})}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
  chips: {flexGrow: 0, marginHorizontal: -spacing.gutter},
  chipsContent: {paddingHorizontal: spacing.gutter},
});
