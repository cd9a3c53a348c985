const {generateEmail} = require('../e2e/support/api');
const {
  getText,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {chooseCsvFile, openShiftMenuItem} = require('../e2e/support/imports');
const {captureScreen, test} = require('./support');

const GRID_HEADER = 'Name,Mon 18/01/2027,Tue 19/01/2027,Wed 20/01/2027';

const previewShifts = async (page, lines) => {
  await openShiftMenuItem(page, 'Import rota');
  await chooseCsvFile(page, lines, {name: 'January rota.csv'});
  await pressButton(page, 'Continue');
};

const scrollToHeading = (page, name) =>
  page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());

test('revised shift grid', async ({page, admin}) => {
  await signInUser(page, admin);
  await previewShifts(page, [GRID_HEADER, 'Alex Morgan,07:00-15:00,OFF,']);
  await pressButton(page, 'Import 1 shift');
  await pressButton(page, 'Done');
  await previewShifts(page, [
    GRID_HEADER,
    'Alex Morgan,08:00-16:00,OFF,1pm-10pm',
  ]);
  await scrollToHeading(page, 'Preview');
  await captureScreen(page, 'imports-shifts-review');
});

test('shift grid with open questions', async ({page, admin}) => {
  await signInUser(page, admin);
  await previewShifts(page, [
    'Name,Monday,Tuesday,Wednesday',
    'Alex Morgan,Early,Late,Early',
  ]);
  await getText(page, 'Which week is this?').waitFor();
  await captureScreen(page, 'imports-shifts-questions');
  await chooseCsvFile(page, [GRID_HEADER, 'Alex Morgan,9-5,OFF,'], {
    buttonName: 'Change',
  });
  await pressButton(page, 'Continue');
  await getText(page, 'How are times written?').waitFor();
  await captureScreen(page, 'imports-shifts-clock');
});

test('user import', async ({page, admin, staff}) => {
  await signInUser(page, admin);
  await openTab(page, 'More');
  await pressRow(page, 'People');
  await pressButton(page, 'Import people');
  await captureScreen(page, 'imports-users-file');
  await chooseCsvFile(
    page,
    [
      'Name,Email,Role,Teams,Company,IPAF expiry',
      `Ola Nowak,${generateEmail()},Supervisor,Yard,,14/03/2029`,
      'Dan Price,,,,Northside Roofing,30/06/2028',
      `Sam Reed,${staff.email},Supervisor,Yard,,21/09/2028`,
    ],
    {name: 'Staff list.csv'},
  );
  await scrollToHeading(page, 'Columns');
  await captureScreen(page, 'imports-users-columns');
  await pressButton(page, 'Continue');
  await getText(page, 'What happens').waitFor();
  await captureScreen(page, 'imports-users-review');
  await scrollToHeading(page, 'Preview');
  await captureScreen(page, 'imports-users-preview');
  await pressButton(page, 'Import 3 people');
  await captureScreen(page, 'imports-users-invitations');
  await pressButton(page, 'Import and invite');
  await pressButton(page, 'Done');
  await captureScreen(page, 'imports-users-list');
});
