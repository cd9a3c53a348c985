import {useTranslation} from 'react-i18next';
import {
  useListMissingReportsInfiniteQuery,
  useMarkAssetFoundMutation,
} from '@api/assetsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {formatDaysAgo} from '@utils/dates';
import {useServerList} from '@utils/Hooks/useLists';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinLines} from '@utils/text';
import RequirementRow from './RequirementRow';

/** Undefined while offline, for Staff, and if a write-off made `asset` missing. */
const useMissingReport = asset => {
  const isSupervisor = useHasRole('supervisor');
  const {items} = useServerList(
    useListMissingReportsInfiniteQuery(
      {assetId: asset.id},
      {skip: !isSupervisor},
    ),
  );
  return items?.find(({reportedAt}) => reportedAt === asset.missingSince);
};

const MissingRow = ({asset, timeZone}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const sheet = useSheet();
  const [markAssetFound] = useMarkAssetFoundMutation();
  const report = useMissingReport(asset);
  const reporter = useLookup('user').byId[report?.authorId];
  const {name, assetTag} = asset;

  const submitFound = async () => {
    await markAssetFound(asset.id).unwrap();
    showSuccess(t('found.done', {name}));
  };

  return (
    <>
      <RequirementRow
        state="blocking"
        title={t('missing.rowTitle')}
        subtitle={joinLines(
          t('missing.since', {
            context: reporter && 'named',
            when: formatDaysAgo(asset.missingSince, timeZone),
            name: reporter?.name,
          }),
          isSupervisor ? report?.note : t('missing.tellSupervisor'),
        )}
        action={
          isSupervisor && {label: t('found.action'), onPress: sheet.openSheet}
        }
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('found.title')}
        message={t('found.message', {name, assetTag})}
        confirmLabel={t('found.confirm')}
        onConfirm={submitFound}
      />
    </>
  );
};

export default MissingRow;
