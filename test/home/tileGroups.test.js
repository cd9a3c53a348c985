import {ROUTES} from '@constants/routeNames';
import {FEATURE_ROUTES} from '@navigations/routes';
import {listTileGroups} from '@screens/BottomTabs/More/tileGroups';

test('an Admin’s groups contain every tile', () => {
  const groups = listTileGroups(FEATURE_ROUTES, {role: 'admin'});

  expect(new Set(groups.flatMap(group => group.routes))).toEqual(
    new Set(FEATURE_ROUTES.filter(route => route.tile)),
  );
});

test('a group without a tile for the role is omitted', () => {
  const groups = listTileGroups(FEATURE_ROUTES, {role: 'staff'});

  expect(groups.map(group => group.name)).toEqual([
    'dailyWork',
    'equipment',
    'system',
  ]);
});

test('Templates and People are among an Admin’s first seven tiles', () => {
  const groups = listTileGroups(FEATURE_ROUTES, {role: 'admin'});
  const routeNames = groups.flatMap(group =>
    group.routes.map(route => route.name),
  );

  expect(routeNames.slice(0, 7)).toEqual(
    expect.arrayContaining([ROUTES.TEMPLATES, ROUTES.USER_DIRECTORY]),
  );
});
