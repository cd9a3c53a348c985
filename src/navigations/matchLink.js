const LINK_PATTERN = /^kitproof:\/\/([a-z-]+)(?:\/([0-9a-f-]{36}))?\/?$/;

/** Returns the `{name, params}` of the route that `url` opens, or null. */
export const matchLink = (routes, url) => {
  const match = url.toLowerCase().match(LINK_PATTERN);
  if (!match) {
    return null;
  }
  const [, path, id] = match;
  const route = routes.find(
    ({linkPath}) => linkPath === (id ? `${path}/:id` : path),
  );
  return route ? {name: route.name, params: id ? {id} : undefined} : null;
};
