import {useTranslation} from 'react-i18next';
import {useCloseDataRequestMutation} from '@api/privacyApi';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import {useToast} from '@providers/ToastProvider';
import {useRetentionPeriod} from './useRetentionPeriod';

/** The confirmation of each way to close a request. The sheet of `activeAction` is open. */
const DecisionSheets = ({requestId, name, activeAction, onClose}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const period = useRetentionPeriod();
  const [closeRequest] = useCloseDataRequestMutation();

  const submitAction = fields =>
    closeRequest({id: requestId, action: activeAction, ...fields}).unwrap();
  const buildSheetProps = action => ({
    isOpen: action === activeAction,
    title: t(`dataRequest.${action}.title`, {name}),
    message: t(`dataRequest.${action}.message`, {name}),
    confirmLabel: t(`dataRequest.${action}.confirm`),
    onConfirmed: () => showSuccess(t(`dataRequest.${action}.done`)),
    onClose,
  });

  return (
    <>
      <ConfirmSheet
        {...buildSheetProps('erase')}
        isDestructive
        onConfirm={submitAction}>
        <Banner tone="warning" message={t('dataRequest.erase.warning')} />
        <Banner
          icon="archive-outline"
          title={t('erasure.kept.title', {period})}
          message={t('dataRequest.erase.kept')}
        />
      </ConfirmSheet>
      <ConfirmSheet {...buildSheetProps('complete')} onConfirm={submitAction} />
      <ConfirmSheet {...buildSheetProps('withdraw')} onConfirm={submitAction} />
      <NoteSheet
        {...buildSheetProps('decline')}
        label={t('dataRequest.decisionReason')}
        onSubmit={reason => submitAction({reason})}
      />
    </>
  );
};

export default DecisionSheets;
