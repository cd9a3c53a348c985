import {buildStocktakeKey} from '@domain/stocktakes';
import {STOCKTAKE_ROUTES} from './routeNames';
import RunStocktake from './RunStocktake';
import StocktakeDetail from './StocktakeDetail';
import Stocktakes from './Stocktakes';

const RunStocktakeRoute = ({route: {params}}) => (
  <RunStocktake key={buildStocktakeKey(params)} scope={params} />
);

export default [
  {
    name: STOCKTAKE_ROUTES.STOCKTAKES,
    component: Stocktakes,
    tile: {icon: 'barcode-scan', fill: 'purple'},
  },
  {
    name: STOCKTAKE_ROUTES.RUN_STOCKTAKE,
    component: RunStocktakeRoute,
    isSingleInstance: true,
  },
  {
    name: STOCKTAKE_ROUTES.STOCKTAKE_DETAIL,
    component: StocktakeDetail,
    entity: 'stocktake',
  },
];
