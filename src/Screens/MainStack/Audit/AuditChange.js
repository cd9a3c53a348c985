import {useTranslation} from 'react-i18next';
import AppText from '@components/Text/AppText';

/** "Status: Available → On loan". A change with only one value shows that value. */
const AuditChange = ({change: {label, before, after}, numberOfLines}) => {
  const {t} = useTranslation();
  const hasBothValues = Boolean(before) && after !== null;
  return (
    <AppText variant="secondary" numberOfLines={numberOfLines}>
      {t(hasBothValues ? 'audit.changedFrom' : 'audit.valueLabel', {
        label,
        before,
      })}
      <AppText variant="emphasis">
        {(after ?? before) || t('audit.noValue')}
      </AppText>
    </AppText>
  );
};

export default AuditChange;
