import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FilterChip} from '../../components/FilterChip';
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
      <View
        role="radiogroup"
        aria-label={t('sections.label')}
        style={styles.chips}>
        {SECTIONS.map(section => (
          <FilterChip
            key={section}
            label={t(`sections.${section}`)}
            isSelected={section === selectedSection}
            onSelect={() => onSelect(section)}
          />
        ))}
      </View>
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
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
