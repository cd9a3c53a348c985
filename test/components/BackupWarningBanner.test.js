import {render, screen} from '@testing-library/react-native';
import {useGetBackupStatusQuery} from '@api/backupsApi';
import {AccountContext} from '@providers/AccountContext';
import BackupWarningBanner from '@screens/MainStack/Backups/BackupWarningBanner';
import '@translations/i18n';

jest.mock('@api/backupsApi', () => ({useGetBackupStatusQuery: jest.fn()}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
}));
jest.mock('@providers/ThemeProvider', () => ({
  useTheme: () => require('@constants/themes').THEMES.light,
}));

const renderBanner = (role, state) => {
  useGetBackupStatusQuery.mockReturnValue({data: {state}});
  render(
    <AccountContext value={{user: {role}}}>
      <BackupWarningBanner />
    </AccountContext>,
  );
};

test.each([
  ['late', 'Backups are late'],
  ['incomplete', 'Backup is incomplete'],
  ['not_configured', 'Backups are not set up'],
])('an Admin is warned in the state %s', (state, expectedTitle) => {
  renderBanner('admin', state);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['admin', 'current'],
  ['supervisor', 'late'],
])('the role %s sees no warning in the state %s', (role, state) => {
  renderBanner(role, state);

  expect(screen.toJSON()).toBeNull();
});
