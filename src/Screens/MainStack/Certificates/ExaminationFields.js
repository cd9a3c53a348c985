import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import DateField from '@components/Forms/DateField';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import DocumentField from '@components/Media/DocumentField';
import RecordTypeField from '@components/RecordTypes/RecordTypeField';
import {CODE_INPUT} from '@components/TextInput/keyboards';
import {suggestExpiryDate} from '@domain/certificates';
import {useLookup} from '@providers/LookupProvider';

/** Makes `expiresOn` follow the type and `examinedOn`, until the user chooses another date. */
const useSuggestedExpiry = () => {
  const {values, setFieldValue} = useFormikContext();
  const certificateType =
    useLookup('certificateType').byId[values.certificateTypeId];
  const suggestedDate = suggestExpiryDate(values.examinedOn, certificateType);
  const previousDateRef = useRef(suggestedDate);

  const applySuggestion = useEffectEvent(date => {
    if (values.expiresOn === previousDateRef.current) {
      setFieldValue('expiresOn', date);
    }
    previousDateRef.current = date;
  });
  useEffect(() => {
    applySuggestion(suggestedDate);
  }, [suggestedDate]);

  return Boolean(suggestedDate) && values.expiresOn === suggestedDate;
};

/** The fields of `EXAMINATION_SCHEMA`. */
const ExaminationFields = () => {
  const {t} = useTranslation();
  const isExpirySuggested = useSuggestedExpiry();
  return (
    <>
      <FormSection title={t('certificates.examination')}>
        <FormField
          name="certificateTypeId"
          as={RecordTypeField}
          entity="certificateType"
          isRequired
          label={t('certificates.type')}
        />
        <FormField
          name="examinedOn"
          as={DateField}
          isRequired
          label={t('certificates.examinedOn')}
        />
        <FormField
          name="expiresOn"
          as={DateField}
          isRequired
          label={t('certificates.expiresOn')}
          hint={t(
            isExpirySuggested
              ? 'certificates.form.suggested'
              : 'certificates.form.expiryHint',
          )}
        />
        <FormField
          name="examinerName"
          isRequired
          autoCapitalize="words"
          label={t('certificates.examinerName')}
        />
        <FormField
          name="examinerCompany"
          autoCapitalize="words"
          label={t('certificates.examinerCompany')}
        />
      </FormSection>
      <FormSection
        title={t('certificates.report')}
        hint={t('certificates.form.reportHint')}>
        <FormField
          name="reference"
          {...CODE_INPUT}
          label={t('certificates.reference')}
        />
        <FormField
          name="documentKeys"
          as={DocumentField}
          label={t('certificates.document')}
        />
      </FormSection>
    </>
  );
};

export default ExaminationFields;
