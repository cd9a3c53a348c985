const FIRST_PAGE_ENTITIES = [
  'organisation',
  'site',
  'team',
  'templateVersion',
  'template',
  'asset',
];

/** A `transformResponse` with which a full pull receives its first page and never the second. */
export const suspendPullAfterFirstPage = (response, {url}) => {
  if (url.includes('/sync?byScope=true&cursor=')) {
    return new Promise(() => {});
  }
  if (!url.endsWith('/sync?byScope=true')) {
    return response;
  }
  return {
    ...response,
    changes: response.changes.filter(({entity}) =>
      FIRST_PAGE_ENTITIES.includes(entity),
    ),
    hasMore: true,
    fullPullRowCount: 2 * FIRST_PAGE_ENTITIES.length,
  };
};
