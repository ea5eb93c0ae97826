import {useTranslation} from 'react-i18next';

import type {Booking} from '../../api';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {SheetHeader} from '../../components/SheetHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas} from '../../store/selectors';
import {SpaConflicts} from './SpaConflicts';

export interface ConflictSheetProps {
  isOpen: boolean;
  bookings: Booking[];
  onConfirm: () => void;
  onClose: () => void;
}

/** Lists, by spa, the bookings that new weekly hours or time off would not cover. */
export const ConflictSheet = ({
  isOpen,
  bookings,
  onConfirm,
  onClose,
}: ConflictSheetProps) => {
  const {t} = useTranslation('availability');
  const spas = useAppSelector(selectApprovedSpas);
  const title = t('conflicts.title', {count: bookings.length});
  useAnnouncement(isOpen ? title : undefined);

  return (
    <Sheet label={title} isOpen={isOpen} onClose={onClose}>
      <SheetContent>
        <SheetHeader title={title} onClose={onClose} />
        <Notice
          icon="calendar-alert"
          tone="warning"
          message={t('conflicts.message', {count: bookings.length})}
        />
        {spas.map(spa => (
          <SpaConflicts
            key={spa.id}
            spa={spa}
            bookings={bookings.filter(({spaId}) => spaId === spa.id)}
          />
        ))}
        <Button label={t('conflicts.saveAnyway')} onPress={onConfirm} />
        <Button
          label={t('conflicts.goBack')}
          variant="text"
          onPress={onClose}
        />
      </SheetContent>
    </Sheet>
  );
};
