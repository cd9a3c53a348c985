import {useTranslation} from 'react-i18next';
import {
  useGetHrConnectionQuery,
  useSaveHrConnectionMutation,
  useSyncHrConnectionMutation,
  useTestHrConnectionMutation,
} from '@api/hrApi';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {AppError} from '@utils/AppError';
import HrConnectionFields from './HrConnectionFields';
import {HR_CONNECTION_SCHEMA} from './hrConnectionSchema';
import HrConnectionTest from './HrConnectionTest';

/** The server never returns the address or the secrets, so a replacement asks for them again. */
const buildInitialValues = (connection, sites) => ({
  source: connection?.source ?? 'frappe',
  url: '',
  apiKey: '',
  apiSecret: '',
  token: '',
  defaultSiteId:
    connection?.defaultSiteId ?? (sites.length === 1 ? sites[0].id : ''),
  dateOrder: connection?.dateOrder ?? 'day_first',
  isHourly: connection?.isHourly ?? true,
});

const HrConnectionForm = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const sites = useLookup('site').list;
  const {refetch} = useGetHrConnectionQuery();
  const [testConnection] = useTestHrConnectionMutation();
  const [saveConnection] = useSaveHrConnectionMutation();
  const [syncConnection] = useSyncHrConnectionMutation();

  // The request replaces the whole connection, so an option that the user left takes its stored value.
  const mergeStoredOptions = async (values, changes) => {
    const {connection} = await refetch().unwrap();
    const {defaultSiteId, isHourly} = connection ?? values;
    return {...values, defaultSiteId, isHourly, ...changes};
  };

  // Testing first keeps a working connection from being replaced by one that fails.
  const connectSystem = async (formValues, changes) => {
    const values = await mergeStoredOptions(formValues, changes);
    const {failureCode} = await testConnection(values).unwrap();
    if (failureCode) {
      throw new AppError(failureCode, 'The connection test failed.');
    }
    await saveConnection(values).unwrap();
    await syncConnection().unwrap();
  };

  return (
    <FormScreen
      title={t('hr.connect')}
      submitLabel={t('hr.save')}
      initialValues={buildInitialValues(route.params.connection, sites)}
      schema={HR_CONNECTION_SCHEMA}
      onSubmit={connectSystem}
      onSaved={() => closeForm(t('hr.connected'))}>
      <HrConnectionFields />
      <HrConnectionTest />
    </FormScreen>
  );
};

export default HrConnectionForm;
