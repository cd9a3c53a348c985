import {fireEvent, render, screen} from '@testing-library/react-native';
import CrashBoundary from '@components/States/CrashBoundary';
import AppText from '@components/Text/AppText';
import '@translations/i18n';
import {AppError} from '@utils/AppError';

jest.mock('@providers/ToastProvider', () => ({useToast: () => ({})}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('Restart remounts a screen that threw', () => {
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

test('a launch that fails on a full disk asks for storage', () => {
  const Screen = () => {
    throw new AppError('storage_failed', 'database or disk is full');
  };

  render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );

  expect(screen.getByText('Kitproof needs more storage')).toBeOnTheScreen();
});
