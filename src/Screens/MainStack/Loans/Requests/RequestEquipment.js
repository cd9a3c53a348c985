import {useFormikContext} from 'formik';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestLoanMutation} from '@api/loansApi';
import AssetPickerField from '@components/Assets/AssetPickerField';
import UnauthorisedBanner from '@components/Banners/UnauthorisedBanner';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {BOOKING_SCHEMA, REQUEST_SCHEMA} from '@domain/bookings';
import {getPresetDueAt} from '@domain/loanDueDates';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {listRecordsByIds} from '@sync/queries/records';
import {useClientIds} from '@utils/Hooks/useClientIds';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import BorrowerField from '../Borrowers/BorrowerField';
import AvailabilityNotice from './AvailabilityNotice';
import RequestPeriodFields from './RequestPeriodFields';

const RequestFields = () => {
  const {t} = useTranslation();
  const currentUserId = useCurrentUser().id;
  const isSupervisor = useHasRole('supervisor');
  const {values, setFieldValue} = useFormikContext();
  const {assetIds, startAt, dueAt, borrowerUserId = currentUserId} = values;
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds) ?? [];
  const timeZone = useSiteTimeZone(assets[0]?.siteId);

  const replaceAsset = (oldId, newId) =>
    setFieldValue(
      'assetIds',
      assetIds.map(id => (id === oldId ? newId : id)),
    );

  return (
    <>
      <Card>
        <FormField
          name="assetIds"
          as={AssetPickerField}
          label={t('loans.equipment')}
          isRequired
        />
      </Card>
      <Card>
        <RequestPeriodFields timeZone={timeZone} />
      </Card>
      {assets.map(asset => (
        <Fragment key={asset.id}>
          <AvailabilityNotice
            asset={asset}
            period={{startAt, dueAt}}
            excludedIds={assetIds}
            onReplace={newId => replaceAsset(asset.id, newId)}
          />
          {Boolean(borrowerUserId) && (
            <UnauthorisedBanner asset={asset} userId={borrowerUserId} />
          )}
        </Fragment>
      ))}
      <Card>
        {isSupervisor && (
          <FormField name="borrowerUserId" as={BorrowerField} assets={assets} />
        )}
        <FormField name="note" label={t('loanRequest.note')} multiline />
      </Card>
    </>
  );
};

/** Staff request for themselves, and a Supervisor books for anyone. Takes `assetId` and `borrowerUserId`. */
const RequestEquipment = ({route}) => {
  const {t} = useTranslation();
  const {assetId, borrowerUserId = ''} = route.params ?? {};
  const isSupervisor = useHasRole('supervisor');
  const closeForm = useCloseForm();
  const [requestLoan] = useRequestLoanMutation();
  const addClientIds = useClientIds();
  const defaultTimeZone = useSiteTimeZone();
  const [initialValues] = useState({
    assetIds: assetId ? [assetId] : [],
    startAt: null,
    dueAt: getPresetDueAt('today', defaultTimeZone),
    note: '',
    ...(isSupervisor && {borrowerUserId}),
  });

  return (
    <FormScreen
      title={t(isSupervisor ? 'booking.formTitle' : 'loanRequest.formTitle')}
      submitLabel={t(isSupervisor ? 'booking.submit' : 'loanRequest.submit')}
      initialValues={initialValues}
      schema={isSupervisor ? BOOKING_SCHEMA : REQUEST_SCHEMA}
      onSubmit={values => requestLoan(addClientIds(values)).unwrap()}
      onSaved={() =>
        closeForm(t(isSupervisor ? 'booking.saved' : 'loanRequest.sent'))
      }>
      <RequestFields />
    </FormScreen>
  );
};

export default RequestEquipment;
