import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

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
      <FilterChipGroup
        label={t('sections.label')}
        options={SECTIONS}
        selectedOption={selectedSection}
        getLabel={section => t(`sections.${section}`)}
        onSelect={onSelect}
      />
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
});
