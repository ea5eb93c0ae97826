import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {OverrideInputRequest} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {InlineError} from '../../components/InlineError';
import {useLocale} from '../../context/LocaleProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {capitalizeFirstLetter} from '../../utils/text';
import type {OverrideKind} from './overrides';
import {describeOverride, formatDateRange} from './overrideText';

interface SelectionSummaryProps {
  kind: OverrideKind;
  input: OverrideInputRequest | null;
  today: string;
}

interface SelectionBarProps extends SelectionSummaryProps {
  errorMessage: string | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  onSave: (input: OverrideInputRequest) => void;
}

/** At a font scale of 1. With less room, the button moves below the summary. */
const MIN_SUMMARY_WIDTH = 160;

/** Keeps the selection, or the reason why it cannot be saved, in view beside Save. */
export const SelectionBar = ({
  kind,
  input,
  today,
  errorMessage,
  hasChanges,
  isSaving,
  onSave,
}: SelectionBarProps) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();

  return (
    <ActionBar>
      <View
        style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}>
        {errorMessage ? (
          <InlineError message={errorMessage} />
        ) : (
          <SelectionSummary kind={kind} input={input} today={today} />
        )}
      </View>
      <Button
        label={t('save')}
        isBusy={isSaving}
        isDisabled={!hasChanges || errorMessage !== undefined}
        onPress={() => input && onSave(input)}
        style={styles.saveButton}
      />
    </ActionBar>
  );
};

const SelectionSummary = ({kind, input, today}: SelectionSummaryProps) => {
  const {t} = useTranslation('timeOff');
  const locale = useLocale();
  const description = input
    ? describeOverride(input, locale)
    : t(`hint.${kind}`);
  useAnnouncement(description);

  return (
    <View accessible>
      {input && (
        <AppText variant="labelStrong">
          {capitalizeFirstLetter(formatDateRange(input, today, locale))}
        </AppText>
      )}
      <AppText variant="label" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flexGrow: 9, flexShrink: 1},
  saveButton: {flexGrow: 1, minWidth: 96},
});
