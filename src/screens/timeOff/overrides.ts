/** An override replaces the weekly hours with days off, or with other hours on one date. */
import type {AvailabilityOverride, OverrideInputRequest} from '../../api';
import {i18next} from '../../i18n';
import {hasOverlap} from '../availability/ranges';
import {hasSharedDate} from './dateRange';

export type OverrideKind = 'daysOff' | 'hours';

export const OVERRIDE_KINDS: OverrideKind[] = ['daysOff', 'hours'];

export const getOverrideKind = ({
  ranges,
}: OverrideInputRequest): OverrideKind =>
  ranges.length === 0 ? 'daysOff' : 'hours';

// The list of keys fixes their order, and leaves out `id`.
const serializeOverride = (override: OverrideInputRequest | null): string =>
  JSON.stringify(override, ['startDate', 'endDate', 'ranges', 'start', 'end']);

export const isSameOverride = (
  first: OverrideInputRequest | null,
  second: OverrideInputRequest | null,
): boolean => serializeOverride(first) === serializeOverride(second);

export const excludeOverride = (
  overrides: AvailabilityOverride[],
  overrideId: string | undefined,
): AvailabilityOverride[] => overrides.filter(({id}) => id !== overrideId);

/** Adds or replaces `override`, and keeps the list in order of start date. */
export const upsertOverride = (
  overrides: AvailabilityOverride[],
  override: AvailabilityOverride,
): AvailabilityOverride[] =>
  [...excludeOverride(overrides, override.id), override].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );

/** The reason why `input` cannot be saved, if there is one. */
export const getValidationMessage = (
  kind: OverrideKind,
  input: OverrideInputRequest,
  otherOverrides: AvailabilityOverride[],
): string | undefined => {
  if (otherOverrides.some(other => hasSharedDate(input, other))) {
    return i18next.t('overlapping_override', {ns: 'errors'});
  }
  if (kind === 'hours' && input.ranges.length === 0) {
    return i18next.t('hoursRequired', {ns: 'timeOff'});
  }
  if (hasOverlap(input.ranges)) {
    return i18next.t('fixOverlap', {ns: 'timeOff'});
  }
  return undefined;
};
