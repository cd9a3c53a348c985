import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {buildIssueEntry, createIssueDraft} from '@domain/issueDraft';

/** Reports a blocking issue for each of `items`, which were scored Unserviceable but are not signed for. */
const WithdrawSheet = ({items, ...sheetProps}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const user = useCurrentUser();

  const buildEntry = ({asset, condition}) =>
    buildIssueEntry(
      {
        ...createIssueDraft(asset.id),
        severity: 'critical',
        description: t('condition.unserviceableReason'),
        photoKeys: condition.photoKeys,
      },
      {siteId: asset.siteId, reportedBy: user.id},
    );

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('lend.withdrawTitle')}
      message={t('lend.withdrawMessage', {
        names: items.map(item => item.asset.name).join(', '),
      })}
      confirmLabel={t('lend.withdraw')}
      onConfirm={() => outbox.submitEntries(items.map(buildEntry))}
    />
  );
};

export default WithdrawSheet;
