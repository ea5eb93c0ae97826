import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {type ActivityEntry, useMarkActivityReadMutation} from '../../api';
import {useAppSelector} from '../../store/hooks';
import {selectIsAppActive, selectIsLocked} from '../../store/lock/lockSlice';
import {useUnreadCount} from './useUnreadCount';

/** Consecutive entries that one request marked as read. Some can be on pages that are not loaded. */
interface MarkedRange {
  newestEntryId: string;
  entryCount: number;
}

const getEndIndex = (range: MarkedRange, entries: ActivityEntry[]): number => {
  const startIndex = entries.findIndex(({id}) => id === range.newestEntryId);
  return startIndex < 0 ? 0 : startIndex + range.entryCount;
};

/**
 * Marks `entries` as read while the screen is visible. Returns how many of them were unread at any
 * time since it opened. These are always the newest, because the server marks all older ones too.
 */
export const useMarkAsRead = (entries: ActivityEntry[]): number => {
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isLocked = useAppSelector(selectIsLocked);
  const unreadCount = useUnreadCount();
  const [markActivityRead] = useMarkActivityReadMutation();
  const [markedRanges, setMarkedRanges] = useState<MarkedRange[]>([]);
  const isVisible = isFocused && isAppActive && !isLocked;
  const newestEntryId = entries[0]?.id;

  useEffect(() => {
    if (isVisible && newestEntryId && unreadCount > 0) {
      setMarkedRanges(ranges => [
        ...ranges,
        {newestEntryId, entryCount: unreadCount},
      ]);
      markActivityRead({newestEntryId});
    }
  }, [isVisible, markActivityRead, newestEntryId, unreadCount]);

  return Math.max(
    unreadCount,
    ...markedRanges.map(range => getEndIndex(range, entries)),
  );
};
