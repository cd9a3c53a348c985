import '@translations/i18n';
import {render, screen} from '@testing-library/react-native';
import OutcomeBadge from '@screens/MainStack/Inspections/OutcomeBadge';

const PASS = {result: 'pass', aiCondition: {score: 4}};
const INCOMPLETE = {flags: ['critical_items_skipped']};
const REVIEWED = {reviewedAt: '2030-06-13T09:00:00Z'};

test.each([
  ['Passed', {}],
  ['Passed, 2 faults', {failedItemLabels: ['Horn', 'Lights']}],
  ['Unserviceable', {aiCondition: {score: 1}}],
  ['Failed', {result: 'fail', aiCondition: {score: 1}}],
  ['Not checked', {flags: ['nothing_inspected'], ...REVIEWED}],
  ['Incomplete', INCOMPLETE],
  ['Accepted', {...INCOMPLETE, ...REVIEWED}],
  ['Rejected', {...INCOMPLETE, ...REVIEWED, isRejected: true}],
])('the badge reads "%s" for %j', (expectedLabel, overrides) => {
  render(<OutcomeBadge inspection={{...PASS, ...overrides}} />);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});
