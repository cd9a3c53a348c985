/**
 * Runs the app's rules for server/tests/readiness. It reads a JSON array of
 * `{asset, at, shifts, unsentInspections}` from standard input and prints the array of results.
 */
const {json: readJson} = require('node:stream/consumers');

require('@babel/register');
const {buildInspectionEntry} = require('../../src/domain/inspectionEntry');
const {applyOverlays} = require('../../src/domain/overlays');
const {
  getAssetReadiness,
  getReadyUntilMs,
  listRestrictions,
} = require('../../src/domain/restrictions');
const {getBlockedFromMs} = require('../../src/domain/timedBlocks');

/** Returns `asset` as a device shows it while the inspection with this `body` is unsent. */
const applyUnsentInspection = (asset, {body, items, timeZone}, shifts) => {
  const draft = {
    id: body.clientId,
    assetId: body.assetId,
    assignmentId: body.assignmentId,
    checklist: {templateId: body.templateId, items},
    startedAt: body.startedAt,
    answersByItemId: Object.fromEntries(
      body.answers.map(answer => [answer.itemId, answer]),
    ),
    condition: {...body.aiCondition, photoKeys: []},
  };
  // `buildInspectionEntry` takes `submittedAt` from the clock.
  Date.now = () => Date.parse(body.submittedAt);
  const {overlays} = buildInspectionEntry(draft, {
    asset,
    site: {timeZone},
    assignments: [],
    openIssues: [],
    shifts,
  });
  return applyOverlays(
    asset,
    overlays.filter(({entity}) => entity === 'asset'),
  );
};

const evaluateInput = ({
  asset: pulledAsset,
  at: timestamp,
  shifts,
  unsentInspections,
}) => {
  const at = Date.parse(timestamp);
  const asset = unsentInspections.reduce(
    (shownAsset, inspection) =>
      applyUnsentInspection(shownAsset, inspection, shifts),
    pulledAsset,
  );
  return {
    restrictions: listRestrictions(asset, {at}),
    readiness: getAssetReadiness(asset, {at}),
    isListedAsReady:
      getReadyUntilMs(asset) >= at &&
      (getBlockedFromMs(asset) ?? Infinity) > at,
    deadlines: asset.schedules.map(({nextDueAt, nextDueReading}) =>
      nextDueAt ? new Date(nextDueAt) : nextDueReading,
    ),
  };
};

readJson(process.stdin).then(inputs =>
  process.stdout.write(JSON.stringify(inputs.map(evaluateInput))),
);
