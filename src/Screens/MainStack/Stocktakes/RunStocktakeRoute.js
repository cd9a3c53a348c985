import {buildStocktakeKey} from '@domain/stocktakes';
import RunStocktake from './RunStocktake';

const RunStocktakeRoute = ({route: {params}}) => (
  <RunStocktake key={buildStocktakeKey(params)} scope={params} />
);

export default RunStocktakeRoute;
