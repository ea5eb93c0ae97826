import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {api} from '../../api';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getAlertStage} from '../../store/sos/sosAlerts';
import {
  selectIsSosSheetOpen,
  sosSheetClosed,
} from '../../store/sos/sosSheetSlice';
import {selectCurrentAlert} from '../../store/sos/sosSlice';
import {ActivePanel} from './ActivePanel';
import {IdlePanel} from './IdlePanel';
import {RefusedPanel} from './RefusedPanel';

const POLLING_INTERVAL_MS = 10_000;

export const SosSheet = () => {
  const {t} = useTranslation('sos');
  const dispatch = useAppDispatch();
  const alert = useAppSelector(selectCurrentAlert);
  const isRefused = alert?.refusalReason !== undefined;
  const isOpen = useAppSelector(selectIsSosSheetOpen) || isRefused;

  // Live updates also refetch the alert, but their connection can be down.
  api.endpoints.getSosAlert.useQuerySubscription(
    alert?.record && !isRefused ? alert.id : skipToken,
    {pollingInterval: POLLING_INTERVAL_MS},
  );

  // Each stage is announced whether or not the sheet is open.
  useAnnouncement(
    alert && !isRefused
      ? t(`stage.${getAlertStage(alert)}`, {spaName: alert.spa.name})
      : undefined,
  );

  // The content does not change during the closing animation.
  const [shownAlert, setShownAlert] = useState(alert);
  if (isOpen && shownAlert !== alert) {
    setShownAlert(alert);
  }

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  const closeSheet = (): void => {
    dispatch(sosSheetClosed());
  };

  const renderPanel = () => {
    if (!shownAlert) {
      return <IdlePanel onClose={closeSheet} />;
    }
    return shownAlert.refusalReason ? (
      <RefusedPanel alert={shownAlert} onClose={closeSheet} />
    ) : (
      <ActivePanel alert={shownAlert} onClose={closeSheet} />
    );
  };

  return (
    <Sheet label={t('name')} isOpen={isOpen} onClose={closeSheet}>
      <SheetContent>{renderPanel()}</SheetContent>
    </Sheet>
  );
};
