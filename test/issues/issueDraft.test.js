import {
  applyPrefill,
  buildIssueEntry,
  chooseIssueDraftKey,
} from '@domain/issueDraft';
import {applyOverlays, isBlockOverlay} from '@domain/overlays';

const DRAFT = {
  id: 'issue-1',
  assetId: 'asset-1',
  severity: 'low',
  description: 'Grip is torn',
  photoKeys: ['photo-1'],
};
const PREFILL = {description: 'Vents are blocked', photoKeys: ['photo-2']};

test.each([
  ['critical', true],
  ['high', false],
])('the severity %s has a block overlay: %s', (severity, expected) => {
  const {overlays} = buildIssueEntry({...DRAFT, severity}, {});

  expect(overlays.some(isBlockOverlay)).toBe(expected);
});

test('an unsent issue is one of the open issues of its asset', () => {
  const overlays = buildIssueEntry(DRAFT, {}).overlays.filter(
    ({entity}) => entity === 'asset',
  );

  expect(applyOverlays({openIssues: []}, overlays).openIssues).toEqual([
    {id: 'issue-1', isBlocking: false},
  ]);
});

describe('a report whose asset was changed from asset-1 to asset-2', () => {
  const storedDrafts = [
    {key: 'issue:asset-1', draft: {...DRAFT, assetId: 'asset-2'}},
  ];

  test('is resumed from asset-2', () => {
    expect(chooseIssueDraftKey(storedDrafts, 'asset-2')).toBe('issue:asset-1');
  });

  test('is not opened from asset-1', () => {
    expect(chooseIssueDraftKey(storedDrafts, 'asset-1')).not.toBe(
      'issue:asset-1',
    );
  });
});

test('a prefill is added to an unfinished report', () => {
  expect(applyPrefill(DRAFT, PREFILL)).toMatchObject({
    severity: 'low',
    description: 'Grip is torn\nVents are blocked',
    photoKeys: ['photo-1', 'photo-2'],
  });
});

test('applying a prefill again changes nothing', () => {
  const draft = applyPrefill(DRAFT, PREFILL);

  expect(applyPrefill(draft, PREFILL)).toEqual(draft);
});

test('a critical prefill replaces a lower severity', () => {
  expect(applyPrefill(DRAFT, {severity: 'critical'}).severity).toBe('critical');
});

test('a prefill is limited to the photo count that the server accepts', () => {
  const photoKeys = Array.from({length: 12}, (_value, index) => `key-${index}`);

  expect(applyPrefill(DRAFT, {photoKeys}).photoKeys).toHaveLength(10);
});
