import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SectionCard from '@components/Cards/SectionCard';
import OptionRow from '@components/Forms/OptionRow';
import IconCircle from '@components/Icons/IconCircle';

const ICONS_BY_TYPE = {
  inspections: {icon: 'clipboard-check-outline', fill: 'success'},
  loans: {icon: 'swap-horizontal', fill: 'primary'},
  issues: {icon: 'alert-outline', fill: 'danger'},
  certificates: {icon: 'file-certificate-outline', fill: 'teal'},
  qualifications: {icon: 'card-account-details-outline', fill: 'overdue'},
  audit: {icon: 'history', fill: 'purple'},
};

const ReportTypeField = ({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.type')}>
      <SectionCard>
        {Object.entries(ICONS_BY_TYPE).map(([type, iconProps]) => (
          <OptionRow
            key={type}
            leading={<IconCircle {...iconProps} />}
            title={t(`reports.types.${type}.label`)}
            subtitle={t(`reports.types.${type}.hint`)}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </SectionCard>
    </View>
  );
};

export default ReportTypeField;
