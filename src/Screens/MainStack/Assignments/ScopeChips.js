import {useTranslation} from 'react-i18next';
import ChoiceChips from '@components/Lists/ChoiceChips';

const ScopeChips = ({scopes, value, onChange}) => {
  const {t} = useTranslation();
  return (
    <ChoiceChips
      label={t('assignmentList.scope')}
      options={scopes.map(scope => ({
        value: scope,
        label: t(`assignmentList.scopes.${scope}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default ScopeChips;
