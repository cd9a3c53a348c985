import {useTranslation} from 'react-i18next';
import {SEVERITY_STYLES} from '@components/Badges/SeverityBadge';
import Banner from '@components/Banners/Banner';
import RadioListField from '@components/Forms/RadioListField';
import IconCircle from '@components/Icons/IconCircle';

const SeverityField = ({value, ...fieldProps}) => {
  const {t} = useTranslation();
  const options = Object.entries(SEVERITY_STYLES).map(
    ([severity, iconProps]) => ({
      value: severity,
      label: t(`severity.${severity}`),
      hint: t(`reportIssue.severityHints.${severity}`),
      leading: <IconCircle {...iconProps} />,
    }),
  );
  return (
    <>
      <RadioListField {...fieldProps} options={options} value={value} />
      {value === 'critical' && (
        <Banner
          tone="danger"
          icon="cancel"
          message={t('reportIssue.criticalWarning')}
        />
      )}
    </>
  );
};

export default SeverityField;
