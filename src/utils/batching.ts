/**
 * Returns a function that collects items and passes them to `handleBatch` at most once per
 * `intervalMs`. An item that follows an idle interval is passed synchronously, because Android
 * suspends timers in the background.
 */
export const createBatcher = <Item>(
  intervalMs: number,
  handleBatch: (items: Item[]) => void,
): ((item: Item) => void) => {
  const pendingItems: Item[] = [];
  let flushedAt = -Infinity;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const flushItems = (): void => {
    flushedAt = performance.now();
    handleBatch(pendingItems.splice(0));
  };

  return item => {
    pendingItems.push(item);
    clearTimeout(flushTimer);
    const remainingMs = flushedAt + intervalMs - performance.now();
    if (remainingMs > 0) {
      flushTimer = setTimeout(flushItems, remainingMs);
    } else {
      flushItems();
    }
  };
};
