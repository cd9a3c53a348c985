import {useEffect} from 'react';
import {matchLink} from './matchLink';
import {useOpenRoute, useRouteTable} from './RouteTableContext';

/** Opens the route of `url`, if there is one. A child of `SignedInStack`. */
const LinkOpener = ({url, onOpened}) => {
  const routes = useRouteTable();
  const openRoute = useOpenRoute();

  useEffect(() => {
    const target = matchLink(routes, url);
    if (target) {
      openRoute(target.name, target.params);
    }
    onOpened();
  }, [url, routes, openRoute, onOpened]);

  return null;
};

export default LinkOpener;
