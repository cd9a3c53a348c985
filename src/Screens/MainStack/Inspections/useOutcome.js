import {useLookup} from '@providers/LookupProvider';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {describeOutcome} from './describeOutcome';

/** Returns the current result of `describeOutcome` for the `details` of `useInspection`. */
export const useOutcome = details => {
  const {restrictions} = useRestrictions(details.asset);
  const {userBlockReason} = useUserRestrictions(details.asset);
  const templatesById = useLookup('template').byId;
  return describeOutcome(
    {...details, templatesById},
    restrictions,
    userBlockReason,
  );
};
