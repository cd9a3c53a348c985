import {listRestrictions} from '@domain/restrictions';
import {describeOutcome} from '@screens/MainStack/Inspections/describeOutcome';
import {ASSET, SCHEDULE} from '../assignments/support';
import {NOW} from './support';

const PASS = {result: 'pass', aiCondition: {score: 4}};

const getOutcome = ({inspection, asset = ASSET, answeredItems = []}) =>
  describeOutcome(
    {inspection: {...PASS, ...inspection}, asset, answeredItems},
    asset ? listRestrictions(asset, {at: Date.parse(NOW)}) : [],
  );

test('a pass of an asset without restrictions is green', () => {
  expect(getOutcome({})).toMatchObject({
    fill: 'success',
    title: 'Check passed',
    message: 'Everything is in date.',
  });
});

test('a pass mentions an open issue', () => {
  const asset = {...ASSET, openIssues: [{id: 'grip', isBlocking: false}]};

  expect(getOutcome({asset}).message).toContain('It has an open issue');
});

test('a pass does not call a due certificate an open issue', () => {
  const requiredAt = new Date(Date.parse(NOW) + 60000).toISOString();
  const asset = {
    ...ASSET,
    certificates: [{certificateTypeId: 'calibration', requiredAt}],
  };

  expect(getOutcome({asset}).message).toBe('Everything is in date.');
});

test.each([
  ['out of service', {...ASSET, status: 'out_of_service'}],
  ['blocked by a draft', {...ASSET, blockingDraftKey: 'issue:new'}],
  ['archived', {...ASSET, status: 'archived'}],
  ['deleted', null],
])('a pass on an asset that is %s says "Do not use"', (_name, asset) => {
  expect(getOutcome({asset}).title).toBe('Do not use');
});

test('a pass with condition score 1 says "Do not use"', () => {
  expect(getOutcome({inspection: {aiCondition: {score: 1}}}).title).toBe(
    'Do not use',
  );
});

test('an unsent failure on a deleted asset states its cause', () => {
  const {message} = getOutcome({
    inspection: {result: 'fail', isUnsent: true},
    asset: null,
    answeredItems: [{item: {type: 'number', max: 4}, answer: {value: 5}}],
  });

  expect(message).toBe(
    'This equipment has a reading out of range. Put a warning sign on it and tell your supervisor: others cannot see this until it has been sent.',
  );
});

test('a pass that leaves a reinspection due is amber and says why', () => {
  const asset = {
    ...ASSET,
    schedules: [{...SCHEDULE, dueReason: 'reinspection'}],
  };

  expect(getOutcome({asset})).toMatchObject({
    fill: 'due',
    message:
      'This check passed, but Circular saw is not in date yet. It is back in service and has not been re-checked yet.',
  });
});

test.each([
  ['Passed with a fault', {failedItemLabels: ['Vents clear']}],
  ['Waiting for a supervisor', {flags: ['critical_items_skipped']}],
  ['Nothing was checked', {flags: ['nothing_inspected']}],
])('"%s" is amber although the asset is in date', (title, inspection) => {
  expect(getOutcome({inspection})).toMatchObject({fill: 'due', title});
});
