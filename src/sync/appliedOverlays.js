/** Returns every applied overlay in order, each with the id of its `sourceId` entry. */
export const getAppliedOverlays = async database => {
  const sources = await database.selectRows(
    `SELECT id, overlays, state != 'acknowledged' AS is_unsent, sequence FROM outbox WHERE is_applied
     UNION ALL SELECT id, overlays, NOT is_acknowledged, 0 FROM foreign_blocks
     ORDER BY sequence`,
  );
  return sources.flatMap(source =>
    JSON.parse(source.overlays).map(overlay => ({
      ...overlay,
      sourceId: source.id,
      sequence: source.sequence,
      isUnsent: Boolean(source.is_unsent),
    })),
  );
};
