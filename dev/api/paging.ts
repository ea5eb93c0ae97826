import type {CursorPage} from '../../src/api/paging';

/** Smaller than the server's, so that a few records span several pages. */
const PAGE_SIZE = 3;

/** A cursor is the id of its page's first item. */
export const getPage = <Item extends {id: string}>(
  items: Item[],
  cursor: string | undefined,
): CursorPage<Item> => {
  const startIndex = cursor ? items.findIndex(({id}) => id === cursor) : 0;
  const endIndex = startIndex + PAGE_SIZE;
  return {
    results: items.slice(startIndex, endIndex),
    nextCursor: items[endIndex]?.id ?? null,
  };
};
