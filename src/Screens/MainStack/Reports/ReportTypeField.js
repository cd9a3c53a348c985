import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SectionCard from '@components/Cards/SectionCard';
import OptionRow from '@components/Forms/OptionRow';
import IconCircle from '@components/Icons/IconCircle';
import {useFeatureUsage} from '@utils/Hooks/useFeatureUsage';
import {REPORT_TYPES} from './reportTypes';

/** Omits the type of a feature that the organisation does not use. */
const useOfferedTypes = () => {
  const {usesCertificates, usesQualifications} = useFeatureUsage();
  const isUnusedByType = {
    certificates: !usesCertificates,
    qualifications: !usesQualifications,
  };
  return Object.entries(REPORT_TYPES).filter(([type]) => !isUnusedByType[type]);
};

const ReportTypeField = ({value, onChange}) => {
  const {t} = useTranslation();
  const offeredTypes = useOfferedTypes();
  return (
    <View role="radiogroup" aria-label={t('reports.type')}>
      <SectionCard>
        {offeredTypes.map(([type, {icon, fill}]) => (
          <OptionRow
            key={type}
            leading={<IconCircle icon={icon} fill={fill} />}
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
