import {hasRole} from '@utils/roles';

const GROUP_NAMES = ['dailyWork', 'management', 'equipment', 'system'];

/** Returns `{name, routes}` for each group that has a tile which `user` may open. */
export const listTileGroups = (routes, user) =>
  GROUP_NAMES.map(name => ({
    name,
    routes: routes.filter(
      route => route.tile?.group === name && hasRole(user, route.minimumRole),
    ),
  })).filter(group => group.routes.length > 0);
