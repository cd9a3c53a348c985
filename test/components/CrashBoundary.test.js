import {fireEvent, render, screen} from '@testing-library/react-native';
import CrashBoundary from '@components/States/CrashBoundary';
import AppText from '@components/Text/AppText';
import '@translations/i18n';

jest.mock('@providers/ToastProvider', () => ({useToast: () => ({})}));

test('Restart remounts a screen that threw', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('Render failed.');
  });
  render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  Screen.mockReturnValue(<AppText>Home</AppText>);

  fireEvent.press(screen.getByRole('button', {name: 'Restart Kitproof'}));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
