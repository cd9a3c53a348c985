export const STOCKTAKE_ROUTES = {
  STOCKTAKES: 'Stocktakes',
  RUN_STOCKTAKE: 'RunStocktake',
  STOCKTAKE_DETAIL: 'StocktakeDetail',
};
