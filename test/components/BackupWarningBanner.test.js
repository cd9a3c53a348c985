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

const RESTORE = {
  id: 'restore-1',
  backupStartedAt: new Date(2020, 0, 7, 2).toISOString(),
  restoredAt: new Date(2020, 0, 8, 9, 30).toISOString(),
  isAcknowledged: false,
};

const renderBanner = (role, state, restores = []) => {
  useGetBackupStatusQuery.mockReturnValue({data: {state, restores}});
  render(
    <AccountContext value={{user: {role}}}>
      <BackupWarningBanner />
    </AccountContext>,
  );
};

test.each([
  ['late', 'Backups are late'],
  ['failed', 'The last backup failed'],
  ['ledger_late', 'Recent changes are not protected'],
  ['media_damaged', 'Some photos are damaged'],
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

test('an Admin is told the period that a restore lost', () => {
  renderBanner('admin', 'current', [RESTORE]);

  expect(
    screen.getByText(/between .*7 Jan 2020, 02:00 and .*8 Jan 2020, 09:30/),
  ).toBeOnTheScreen();
});

test('a restore that the Admin has acknowledged is not shown', () => {
  renderBanner('admin', 'current', [{...RESTORE, isAcknowledged: true}]);

  expect(screen.toJSON()).toBeNull();
});
