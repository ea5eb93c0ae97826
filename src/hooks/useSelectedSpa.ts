import {useEffect, useState} from 'react';

import type {Spa} from '../api';
import {getDefaultSpa} from '../store/defaultSpa';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {
  selectLastUsedSpaId,
  spaUsed,
} from '../store/preferences/preferencesSlice';
import {selectApprovedSpas, selectBookings} from '../store/selectors';

interface SpaSelection {
  spas: Spa[];
  selectedSpa: Spa | undefined;
  selectSpa: (spaId: string) => void;
}

/** The spa that a sheet acts at: the default when the sheet opens, until the therapist switches. */
export const useSelectedSpa = (): SpaSelection => {
  const dispatch = useAppDispatch();
  const spas = useAppSelector(selectApprovedSpas);
  const bookings = useAppSelector(selectBookings);
  const lastUsedSpaId = useAppSelector(selectLastUsedSpaId);
  const [spaId, selectSpa] = useState(
    () => getDefaultSpa({spas, bookings, lastUsedSpaId, now: Date.now()})?.id,
  );

  useEffect(() => {
    if (spaId) {
      dispatch(spaUsed(spaId));
    }
  }, [dispatch, spaId]);

  return {
    spas,
    selectedSpa: spas.find(({id}) => id === spaId) ?? spas[0],
    selectSpa,
  };
};
