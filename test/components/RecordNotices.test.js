import '@translations/i18n';
import {render, screen} from '@testing-library/react-native';
import RecordNotices from '@components/Banners/RecordNotices';

test.each([
  [['critical_item_not_applicable'], 'A critical item was marked N/A.'],
  [
    ['nothing_inspected', 'critical_item_not_applicable'],
    'Every item was marked N/A, so it does not count as a check.',
  ],
])('the flags %j read "%s"', (flags, expectedMessage) => {
  render(<RecordNotices record={{flags}} />);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
