import {describeOutcome} from '@screens/MainStack/Inspections/describeOutcome';
import {ASSET} from '../assignments/support';

const PASS = {templateId: 'tools', result: 'pass', aiCondition: {score: 4}};
const ONE_OFF_PASS = {...PASS, templateId: 'spot-check'};

const getOutcome = ({inspection = PASS, asset = ASSET, answeredItems = []}) =>
  describeOutcome({inspection, asset, answeredItems});

beforeEach(() => jest.useFakeTimers({now: new Date('2030-06-13T08:00:00Z')}));

test('a pass of the template of the asset says that it is ready', () => {
  expect(getOutcome({}).message).toBe('Circular saw is ready to use.');
});

test.each([
  ['out of service', {...ASSET, status: 'out_of_service'}],
  ['archived', {...ASSET, status: 'archived'}],
  ['deleted', null],
])('a pass on an asset that is %s says "Do not use"', (_name, asset) => {
  expect(getOutcome({asset}).title).toBe('Do not use');
});

test('a pass with condition score 1 says "Do not use"', () => {
  const inspection = {...PASS, aiCondition: {score: 1}};

  expect(getOutcome({inspection}).title).toBe('Do not use');
});

test('an unsent failure on a deleted asset states its cause', () => {
  const {message} = getOutcome({
    inspection: {...PASS, result: 'fail', isUnsent: true},
    asset: null,
    answeredItems: [{item: {type: 'number', max: 4}, answer: {value: 5}}],
  });

  expect(message).toBe(
    'This equipment has a reading out of range. Put a warning sign on it and tell your supervisor: others cannot see this until it has been sent.',
  );
});

test('a pass of another template states when the recurring check is due', () => {
  expect(getOutcome({inspection: ONE_OFF_PASS}).message).toBe(
    'This does not replace the regular check of Circular saw, which is due tomorrow.',
  );
});

test('a pass of another template warns of an overdue recurring check', () => {
  const asset = {...ASSET, nextDueAt: '2030-06-12T08:00:00Z'};

  expect(getOutcome({inspection: ONE_OFF_PASS, asset}).title).toBe(
    'Regular check overdue',
  );
});
