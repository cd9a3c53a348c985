import {useEffect, useState} from 'react';
import {matchLink} from './matchLink';
import {useOpenRoute, useRouteTable} from './RouteTableContext';

/** Opens the route of `url` once the signed-in navigator has mounted. */
const LinkOpener = ({url, onOpened}) => {
  const routes = useRouteTable();
  const openRoute = useOpenRoute();

  // A navigation made while the navigator mounts is lost, so it waits for the second render.
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => setHasMounted(true), []);

  useEffect(() => {
    if (!hasMounted) {
      return;
    }
    const target = matchLink(routes, url);
    if (target) {
      openRoute(target.name, target.params);
    }
    onOpened();
  }, [hasMounted, url, routes, openRoute, onOpened]);

  return null;
};

export default LinkOpener;
