import {useNavigation} from '@react-navigation/native';
import {type ComponentRef, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {api} from '../../api';
import {FilterChipGroup} from '../../components/FilterChipGroup';
import {Screen} from '../../components/Screen';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {useContentStyle} from '../../hooks/useContentStyle';
import {ConflictSheet} from '../availability/ConflictSheet';
import {HoursCard} from './HoursCard';
import {MonthCalendar} from './MonthCalendar';
import {
  excludeOverride,
  getValidationMessage,
  OVERRIDE_KINDS,
} from './overrides';
import {RemoveOverrideButton} from './RemoveOverrideButton';
import {SelectionBar} from './SelectionBar';
import {TimeOffNote} from './TimeOffNote';
import {useEarliestToday} from './useEarliestToday';
import {useOverrideDraft} from './useOverrideDraft';
import {useOverrideMutations} from './useOverrideMutations';

interface TimeOffEditorScreenProps {
  route: {params?: {overrideId: string}};
}

export const TimeOffEditorScreen = ({route}: TimeOffEditorScreenProps) => {
  const {t} = useTranslation('timeOff');
  const navigation = useNavigation();
  const today = useEarliestToday();
  const contentStyle = useContentStyle();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // The list opens this screen, so it is cached. A snapshot keeps the form unchanged by its own save.
  const {data} = api.endpoints.listOverrides.useQueryState();
  const [overrides] = useState(data?.results ?? []);
  const overrideId = route.params?.overrideId;
  const savedOverride = overrides.find(({id}) => id === overrideId) ?? null;
  const otherOverrides = excludeOverride(overrides, overrideId);

  const {kind, input, ...draft} = useOverrideDraft(savedOverride);
  const {isFinished, ...mutations} = useOverrideMutations(overrideId);

  // The screen closes after a render, so that the guard no longer blocks navigation.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  // On a small screen the hours appear below the visible area.
  const showsHours = kind === 'hours' && input !== null;
  useEffect(() => {
    if (showsHours) {
      scrollRef.current?.scrollToEnd();
    }
  }, [showsHours]);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        <FilterChipGroup
          label={t('kinds.label')}
          options={OVERRIDE_KINDS}
          selectedOption={kind}
          getLabel={option => t(`kinds.${option}`)}
          onSelect={draft.setKind}
        />
        <MonthCalendar
          today={today}
          selection={input}
          plannedRanges={otherOverrides}
          onSelectDate={draft.selectDate}
        />
        {showsHours && (
          <HoursCard
            date={input.startDate}
            ranges={input.ranges}
            weeklyRanges={draft.weeklyRanges}
            onChange={draft.setRanges}
          />
        )}
        <TimeOffNote />
        {savedOverride && (
          <RemoveOverrideButton
            override={savedOverride}
            today={today}
            isBusy={mutations.isRemoving}
            onRemove={mutations.removeOverride}
          />
        )}
      </ScrollView>
      <SelectionBar
        kind={kind}
        input={input}
        today={today}
        errorMessage={
          input ? getValidationMessage(kind, input, otherOverrides) : undefined
        }
        hasChanges={draft.hasChanges}
        isSaving={mutations.isSaving}
        onSave={mutations.saveOverride}
      />
      <ConflictSheet {...mutations.conflictSheetProps} />
      <UnsavedChangesGuard hasChanges={draft.hasChanges && !isFinished} />
    </Screen>
  );
};
