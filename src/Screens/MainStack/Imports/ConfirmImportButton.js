import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import {useSheet} from '@utils/Hooks/useSheet';

/** Asks again if the import sends invitations, since an email cannot be recalled. */
const ConfirmImportButton = ({flow, review}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const {invitationCount = 0, removedCount = 0} = flow.result;
  const labelKey = removedCount > 0 ? 'confirmChanges' : 'confirm';

  return (
    <>
      <ActionButton
        label={t(`imports.${flow.kind}.${labelKey}`, {
          count: review.changeCount,
        })}
        disabledReason={review.noChangeReason}
        onPress={invitationCount > 0 ? sheet.openSheet : flow.confirmImport}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('imports.users.invitations.title', {count: invitationCount})}
        message={t('imports.users.invitations.message')}
        confirmLabel={t('imports.users.invitations.confirm')}
        onConfirmed={flow.confirmImport}
      />
    </>
  );
};

export default ConfirmImportButton;
