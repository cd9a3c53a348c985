import {STOCKTAKE_ROUTES} from './routeNames';

export default [
  {
    name: STOCKTAKE_ROUTES.STOCKTAKES,
    getComponent: () => require('./Stocktakes').default,
    tile: {group: 'equipment', icon: 'barcode-scan', fill: 'purple'},
  },
  {
    name: STOCKTAKE_ROUTES.RUN_STOCKTAKE,
    getComponent: () => require('./RunStocktakeRoute').default,
    isSingleInstance: true,
  },
  {
    name: STOCKTAKE_ROUTES.STOCKTAKE_DETAIL,
    getComponent: () => require('./StocktakeDetail').default,
    entity: 'stocktake',
  },
];
