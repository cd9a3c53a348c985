import {useLookup} from '@providers/LookupProvider';
import {formatPeriod} from '@utils/periods';
import {joinDetails} from '@utils/text';

/** "2 Jan to 8 Jan 2027 · Leeds Depot" */
export const useScopeText = scope =>
  joinDetails(formatPeriod(scope), useLookup('site').byId[scope.siteId]?.name);
