import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {describeRosterUsers} from '@utils/describeRosterUsers';

export const useRosterUsers = () => {
  const roster = useSelector(state => state.session.roster);
  return useMemo(() => describeRosterUsers(roster?.users ?? []), [roster]);
};
