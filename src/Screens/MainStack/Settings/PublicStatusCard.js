import {useTranslation} from 'react-i18next';
import {useUpdateOrganisationMutation} from '@api/organisationApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';

const PublicStatusCard = ({organisation}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const saveSetting = isStatusPublic =>
    updateOrganisation({isStatusPublic}).unwrap();
  const [disablePublicStatus] = useAsyncAction(() => saveSetting(false));

  return (
    <>
      <SectionCard title={t('publicStatus.title')}>
        <SwitchRow
          leading={<IconCircle icon="qrcode" />}
          label={t('publicStatus.label')}
          hint={t('publicStatus.hint')}
          value={Boolean(organisation.isStatusPublic)}
          onChange={isOn => (isOn ? sheet.openSheet() : disablePublicStatus())}
        />
      </SectionCard>
      <ConfirmSheet
        {...sheet.props}
        title={t('publicStatus.confirmTitle')}
        message={t('publicStatus.confirmMessage')}
        confirmLabel={t('publicStatus.confirm')}
        onConfirm={() => saveSetting(true)}
      />
    </>
  );
};

export default PublicStatusCard;
