import {useTranslation} from 'react-i18next';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';

const STATE_FILTER_KEYS_BY_TAB = {out: 'hasConflict', requests: 'isUndecided'};

/** The `groups` of the `FilterBar` on one tab of Loans. Staff have only their own few loans, and get none. */
export const useLoanFilterGroups = tab => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const sites = useLookup('site').list;
  const stateKey = STATE_FILTER_KEYS_BY_TAB[tab];
  const groups = [
    stateKey && {
      key: stateKey,
      label: t('loans.filters.state'),
      options: [{value: true, label: t(`loans.filters.${stateKey}`)}],
    },
    sites.length > 1 && {
      key: 'siteId',
      label: t('siteFilter.label'),
      options: buildRecordOptions(sites),
    },
  ];
  return isSupervisor ? groups.filter(Boolean) : [];
};
