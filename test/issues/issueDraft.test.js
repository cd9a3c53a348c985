import {applyPrefill, buildIssueEntry} from '@domain/issueDraft';
import {isBlockOverlay} from '@domain/overlays';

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
