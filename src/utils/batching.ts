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
  let flushedAt = 0;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const flushItems = (): void => {
    flushedAt = Date.now();
    handleBatch(pendingItems.splice(0));
  };

  return item => {
    pendingItems.push(item);
    clearTimeout(flushTimer);
    // The elapsed time is negative after the device's clock was set back.
    const remainingMs = intervalMs - Math.abs(Date.now() - flushedAt);
    if (remainingMs > 0) {
      flushTimer = setTimeout(flushItems, remainingMs);
    } else {
      flushItems();
    }
  };
};
