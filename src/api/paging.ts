import type {InfiniteData} from '@reduxjs/toolkit/query/react';

/** Null for the first page. */
export type Cursor = string | null;

export interface CursorPage<Item = {id: string}> {
  results: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export type CursorPages<Item = {id: string}> = InfiniteData<
  CursorPage<Item>,
  Cursor
>;

interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface QueryLifecycle {
  getCacheEntry: () => {data?: CursorPages};
  queryFulfilled: Promise<unknown>;
  updateCachedData: (updateData: (data: CursorPages) => void) => unknown;
}

/** The `infiniteQueryOptions` of a list that is ordered newest first. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: CursorPage): Cursor => page.nextCursor,
  // The list grows only at its start, so only the first page can be out of date.
  refetchCachedPages: false,
};

export const flattenPages = <Item>(
  data: CursorPages<Item> | undefined,
): Item[] => data?.pages.flatMap(page => page.results) ?? [];

/** Appends to `data`, as one page, the items of `previousData` that follow its last item. */
const appendOlderItems = (
  data: CursorPages,
  previousData: CursorPages,
): void => {
  const lastPage = data.pages.at(-1);
  const previousLastPage = previousData.pages.at(-1);
  if (!lastPage || !previousLastPage) {
    return;
  }
  const previousItems = flattenPages(previousData);
  const lastItemId = lastPage.results.at(-1)?.id;
  const overlapIndex = previousItems.findIndex(({id}) => id === lastItemId);
  const olderItems = previousItems.slice(overlapIndex + 1);
  // Without an overlap, items could be missing between the two lists.
  if (lastPage.nextCursor && overlapIndex >= 0 && olderItems.length > 0) {
    data.pages.push({...previousLastPage, results: olderItems});
    data.pageParams.push(lastPage.nextCursor);
  }
};

/**
 * The `onQueryStarted` of a paged query. A refetch drops the later pages, which would reset the
 * list's scroll position.
 */
export const keepOlderPages = async (
  _argument: unknown,
  {getCacheEntry, queryFulfilled, updateCachedData}: QueryLifecycle,
): Promise<void> => {
  const previousData = getCacheEntry().data;
  const [{status}] = await Promise.allSettled([queryFulfilled]);
  if (previousData && status === 'fulfilled') {
    updateCachedData(data => appendOlderItems(data, previousData));
  }
};

/** The `onEndReached` of a paged list. */
export const fetchNextPageUnlessFailed = (query: PagedQuery): void => {
  // After a failure only the footer retries: its change of height would repeat this event.
  if (query.hasNextPage && !query.error) {
    query.fetchNextPage();
  }
};
