/**
 * Puts `localItems` before the pages of `serverList`, so they are listed offline too.
 * The local copy of a record wins, because it includes unsent changes.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const prependLocalItems = (localItems = [], serverList) => {
  if (localItems.length === 0) {
    return serverList;
  }
  const localIds = new Set(localItems.map(item => item.id));
  const serverItems = (serverList.items ?? []).filter(
    item => !localIds.has(item.id),
  );
  return {...serverList, items: [...localItems, ...serverItems]};
};
