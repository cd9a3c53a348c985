import {useTranslation} from 'react-i18next';
import CountRow from '@components/Cards/CountRow';
import SectionCard from '@components/Cards/SectionCard';
import {IMPORT_ACTIONS} from './importActions';

const ImportCounts = ({result}) => {
  const {t} = useTranslation();
  const shownActions = Object.entries(IMPORT_ACTIONS).filter(
    ([action]) => action !== 'remove' || result.removedCount > 0,
  );
  return (
    <SectionCard>
      {shownActions.map(([action, {icon, fill, countKey}]) => (
        <CountRow
          key={action}
          icon={icon}
          fill={fill}
          size={28}
          title={t(`imports.actions.${action}`)}
          count={result[countKey]}
        />
      ))}
      {result.blockedCount > 0 && (
        <CountRow
          icon="cancel"
          fill="danger"
          size={28}
          title={t('imports.blockedCount')}
          count={result.blockedCount}
        />
      )}
    </SectionCard>
  );
};

export default ImportCounts;
