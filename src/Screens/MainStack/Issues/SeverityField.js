import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SEVERITY_STYLES} from '@components/Badges/SeverityBadge';
import Banner from '@components/Banners/Banner';
import FieldFrame from '@components/Forms/FieldFrame';
import OptionRow from '@components/Forms/OptionRow';
import IconCircle from '@components/Icons/IconCircle';

const SeverityField = ({value, onChange, ...frameProps}) => {
  const {t} = useTranslation();
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label}>
        {Object.entries(SEVERITY_STYLES).map(([severity, iconProps]) => (
          <OptionRow
            key={severity}
            leading={<IconCircle {...iconProps} />}
            title={t(`severity.${severity}`)}
            subtitle={t(`reportIssue.severityHints.${severity}`)}
            isSelected={severity === value}
            onPress={() => onChange(severity)}
          />
        ))}
      </View>
      {value === 'critical' && (
        <Banner
          tone="danger"
          icon="cancel"
          message={t('reportIssue.criticalWarning')}
        />
      )}
    </FieldFrame>
  );
};

export default SeverityField;
