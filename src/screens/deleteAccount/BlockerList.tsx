import {useTranslation} from 'react-i18next';

import type {DeletionBlocker} from '../../api';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {StatusMessage} from '../../components/StatusMessage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {BlockerRow} from './BlockerRow';

interface BlockerListProps {
  blockers: DeletionBlocker[];
}

export const BlockerList = ({blockers}: BlockerListProps) => {
  const {t} = useTranslation('deleteAccount');
  const title = t('blocked.title', {count: blockers.length});
  useAnnouncement(title);

  return (
    <>
      <Card>
        <StatusMessage
          icon="calendar-alert"
          tone="warning"
          title={title}
          message={t('blocked.message', {count: blockers.length})}
        />
      </Card>
      <RowGroup>
        {blockers.map(blocker => (
          <BlockerRow key={blocker.spa?.id ?? blocker.type} blocker={blocker} />
        ))}
      </RowGroup>
    </>
  );
};
