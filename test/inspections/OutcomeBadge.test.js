import '@translations/i18n';
import {render, screen} from '@testing-library/react-native';
import OutcomeBadge from '@screens/MainStack/Inspections/OutcomeBadge';

test.each([
  ['pass', 4, 'Passed'],
  ['pass', 1, 'Unserviceable'],
  ['fail', 1, 'Failed'],
])(
  'the result %s with condition score %d reads "%s"',
  (result, score, expectedLabel) => {
    render(<OutcomeBadge inspection={{result, aiCondition: {score}}} />);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  },
);
