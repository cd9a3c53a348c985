import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {formatCount} from '@utils/numbers';
import {IMPORT_ACTIONS} from './importActions';

const ImportCounts = ({result}) => {
  const {t} = useTranslation();
  return (
    <SectionCard>
      {Object.entries(IMPORT_ACTIONS).map(
        ([action, {icon, fill, countKey}]) => (
          <ListRow
            key={action}
            leading={<IconCircle icon={icon} fill={fill} size={28} />}
            title={t(`imports.actions.${action}`)}
            trailing={
              <AppText variant="section">
                {formatCount(result[countKey])}
              </AppText>
            }
          />
        ),
      )}
    </SectionCard>
  );
};

export default ImportCounts;
