import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Card from '@components/Cards/Card';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FormField from '@components/Forms/FormField';
import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import DateOrderField from '@components/Forms/DateOrderField';
import {buildRecordOptions} from '@utils/text';

const SOURCES = ['frappe', 'csv_url'];
const KEY_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

const HrConnectionFields = () => {
  const {t} = useTranslation();
  const {source} = useFormikContext().values;
  const sites = useLookup('site').list;

  return (
    <Card>
      <FormField
        name="source"
        as={ChoiceButtons}
        label={t('hr.source')}
        hint={t(`hr.sources.${source}.hint`)}
        options={SOURCES.map(value => ({
          value,
          label: t(`hr.sources.${value}.label`),
        }))}
      />
      <FormField
        name="url"
        isRequired
        label={t('hr.url')}
        placeholder={t(`hr.sources.${source}.example`)}
        keyboardType="url"
        {...KEY_INPUT}
      />
      {source === 'frappe' ? (
        <>
          <FormField
            name="apiKey"
            isRequired
            label={t('hr.apiKey')}
            {...KEY_INPUT}
          />
          <FormField
            name="apiSecret"
            isRequired
            isPassword
            label={t('hr.apiSecret')}
            hint={t('hr.secretHint')}
            {...KEY_INPUT}
          />
        </>
      ) : (
        <>
          <FormField
            name="token"
            isPassword
            label={t('hr.token')}
            hint={t('hr.tokenHint')}
            {...KEY_INPUT}
          />
          <FormField
            name="dateOrder"
            as={DateOrderField}
            exampleDate="08/01/2027"
          />
        </>
      )}
      <FormField
        name="defaultSiteId"
        as={SelectField}
        isRequired
        label={t('hr.defaultSite')}
        hint={t(`hr.sources.${source}.siteHint`)}
        options={buildRecordOptions(sites)}
      />
    </Card>
  );
};

export default HrConnectionFields;
