import {buildMissingReportEntry} from '@domain/missingReport';
import {applyOverlays, isBlockOverlay} from '@domain/overlays';
import {listRestrictions} from '@domain/restrictions';
import {buildFallbackIssue} from '@sync/fallbackIssues';
import {ASSET} from '../assignments/support';

const entry = buildMissingReportEntry({assetIds: [ASSET.id]});

test('an unsent report blocks the asset as missing', () => {
  const asset = applyOverlays(ASSET, entry.overlays);

  expect(asset.status).toBe('out_of_service');
  expect(listRestrictions(asset, {at: 0})).toEqual([
    {code: 'asset_missing', level: 'blocking'},
  ]);
});

test('an unsent report applies to the other users of the device', () => {
  expect(entry.overlays.map(isBlockOverlay)).toEqual([true]);
});

test('the fallback of a report is another report, not an issue', () => {
  expect(buildFallbackIssue(entry)).toMatchObject({
    url: '/missing-reports',
    body: {assetIds: [ASSET.id]},
  });
});
