import {useTranslation} from 'react-i18next';
import AppText from '@components/Text/AppText';
import ChoiceRow from './ChoiceRow';

const StatusValueRow = ({value, rowCount, meaning, onChange}) => {
  const {t} = useTranslation();
  return (
    <ChoiceRow
      title={`“${value}”`}
      trailing={
        <AppText variant="secondary">
          {t('imports.rowCount', {count: rowCount})}
        </AppText>
      }
      options={[
        {
          value: 'usable',
          label: t('imports.statuses.usable'),
          fill: 'success',
        },
        {
          value: 'unusable',
          label: t('readiness.blocked'),
          fill: 'danger',
        },
      ]}
      value={meaning}
      onChange={onChange}
    />
  );
};

export default StatusValueRow;
