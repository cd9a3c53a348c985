import {useNavigation} from '@react-navigation/native';
import {createContext, useCallback, useContext} from 'react';
import {ROUTES} from '@constants/routeNames';

/** Gives screens the route table without importing it, which would form a cycle. */
export const RouteTableContext = createContext([]);

export const useRouteTable = () => useContext(RouteTableContext);

/** Returns `openRoute(name, params)`, which also reaches a tab from outside the tab navigator. */
export const useOpenRoute = () => {
  const navigation = useNavigation();
  const routes = useRouteTable();
  return useCallback(
    (name, params) =>
      routes.some(route => route.name === name && route.tab)
        ? navigation.navigate(ROUTES.TABS, {screen: name, params}, {pop: true})
        : navigation.navigate(name, params),
    [navigation, routes],
  );
};

/** Returns `getRecordOpener(entity, id, params)`: a function that opens the record, or undefined if no route shows it. */
export const useRecordOpener = () => {
  const routes = useRouteTable();
  const openRoute = useOpenRoute();
  return useCallback(
    (entity, id, params) => {
      const route = routes.find(candidate => candidate.entity === entity);
      return route && (() => openRoute(route.name, {...params, id}));
    },
    [openRoute, routes],
  );
};
