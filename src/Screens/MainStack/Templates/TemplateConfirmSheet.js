import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/**
 * @param {'review' | 'archive'} props.action selects the wording
 * @param props.sendMutation the trigger of a mutation that takes the template's id
 */
const TemplateConfirmSheet = ({
  template: {id, name},
  action,
  sendMutation,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const translateText = key => t(`templateDetail.${action}.${key}`, {name});
  const [runAction] = useAsyncAction(async () => {
    await sendMutation(id).unwrap();
    showSuccess(translateText('done'));
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={translateText('title')}
      message={translateText('message')}
      confirmLabel={translateText('confirm')}
      onConfirmed={runAction}
    />
  );
};

export default TemplateConfirmSheet;
