import {useState} from 'react';

import {useGetAvailabilityQuery, useListOverridesQuery} from '../../api';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {Screen} from '../../components/Screen';
import {TimeOffList} from '../timeOff/TimeOffList';
import {ConflictSheet} from './ConflictSheet';
import {type Section, SectionBar} from './SectionBar';
import {useWeekDraft} from './useWeekDraft';
import {getWeeklyMinutes} from './week';
import {WeeklyEditor} from './WeeklyEditor';

export const AvailabilityScreen = () => {
  const [section, setSection] = useState<Section>('week');
  const weekQuery = useGetAvailabilityQuery();
  const overridesQuery = useListOverridesQuery();
  // The draft is held here, so that it survives a switch to Time off.
  const weekDraft = useWeekDraft(weekQuery);

  return (
    <Screen>
      <LastUpdatedBanner
        query={section === 'week' ? weekQuery : overridesQuery}
      />
      <SectionBar
        selectedSection={section}
        weeklyMinutes={getWeeklyMinutes(weekDraft.days)}
        onSelect={setSection}
      />
      {section === 'week' ? (
        <WeeklyEditor query={weekQuery} draft={weekDraft} />
      ) : (
        <TimeOffList query={overridesQuery} />
      )}
      <ConflictSheet {...weekDraft.conflictSheetProps} />
    </Screen>
  );
};
