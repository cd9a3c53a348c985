/** Compares and merges the `{name, items}` of template versions. Items are matched by id. */
import {ITEM_DEFAULTS} from './templateItem';

// The fields of a group are valid only together, so they are compared and merged as one value.
const FIELD_GROUPS = {
  label: ['label'],
  critical: ['critical'],
  answer: ['type', 'min', 'max', 'unit', 'isMeter'],
  guidance: ['guidance'],
};

const indexById = items => new Map(items.map(item => [item.id, item]));

const getFieldValue = (item, field) => item[field] ?? ITEM_DEFAULTS[field];

const listChangedGroups = (previousItem, item) =>
  Object.keys(FIELD_GROUPS).filter(group =>
    FIELD_GROUPS[group].some(
      field =>
        getFieldValue(previousItem, field) !== getFieldValue(item, field),
    ),
  );

const listSharedIds = (items, otherItems) => {
  const otherItemsById = indexById(otherItems);
  return items.map(item => item.id).filter(id => otherItemsById.has(id));
};

const isReordered = (previousItems, items) =>
  listSharedIds(previousItems, items).join() !==
  listSharedIds(items, previousItems).join();

/** @returns {{kind: 'renamed' | 'added' | 'changed' | 'removed' | 'reordered'}[]} */
export const listChanges = (previous, current) => {
  const previousItemsById = indexById(previous.items);
  const currentItemsById = indexById(current.items);
  const changes = [];
  if (previous.name !== current.name) {
    changes.push({
      kind: 'renamed',
      name: current.name,
      previousName: previous.name,
    });
  }
  for (const item of current.items) {
    const previousItem = previousItemsById.get(item.id);
    const groups = previousItem && listChangedGroups(previousItem, item);
    if (!previousItem) {
      changes.push({kind: 'added', item});
    } else if (groups.length > 0) {
      changes.push({kind: 'changed', item, previousItem, groups});
    }
  }
  for (const item of previous.items) {
    if (!currentItemsById.has(item.id)) {
      changes.push({kind: 'removed', item});
    }
  }
  if (isReordered(previous.items, current.items)) {
    changes.push({kind: 'reordered'});
  }
  return changes;
};

/** Returns the ids of `primaryItems`, with each other id of `secondaryItems` after its predecessor. */
const mergeOrder = (primaryItems, secondaryItems) => {
  const ids = primaryItems.map(item => item.id);
  secondaryItems.forEach(({id}, index) => {
    if (!ids.includes(id)) {
      ids.splice(ids.indexOf(secondaryItems[index - 1]?.id) + 1, 0, id);
    }
  });
  return ids;
};

/** Applies the changes from `base` to `local` on top of `remote`. In a conflict `local` wins. */
export const mergeVersions = ({base, local, remote}) => {
  const itemsById = indexById(remote.items);
  for (const {kind, item, groups} of listChanges(base, local)) {
    if (kind === 'added') {
      itemsById.set(item.id, item);
    } else if (kind === 'removed') {
      itemsById.delete(item.id);
    } else if (kind === 'changed') {
      const changedEntries = groups
        .flatMap(group => FIELD_GROUPS[group])
        .map(field => [field, item[field]]);
      itemsById.set(item.id, {
        ...(itemsById.get(item.id) ?? item),
        ...Object.fromEntries(changedEntries),
      });
    }
  }
  const ids = isReordered(base.items, local.items)
    ? mergeOrder(local.items, remote.items)
    : mergeOrder(remote.items, local.items);
  return {
    name: local.name === base.name ? remote.name : local.name,
    items: ids.map(id => itemsById.get(id)).filter(Boolean),
  };
};
