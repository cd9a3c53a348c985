import {listDrafts} from './drafts';

/** Returns the inspections that this device submitted and still retains. */
export const listOwnInspections = async database => {
  const rows = await database.selectRows(
    "SELECT id, body, state FROM outbox WHERE kind = 'inspection'",
    [],
    ['outboxEntry'],
  );
  return rows.map(({id, body, state}) => ({
    ...JSON.parse(body),
    id,
    userId: database.userId,
    isUnsent: state !== 'acknowledged',
  }));
};

/** Returns the inspection drafts, the most recently changed first. */
export const listInspectionDrafts = async database =>
  (await listDrafts(database, 'inspection')).map(({draft}) => draft);
