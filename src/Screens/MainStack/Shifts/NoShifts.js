import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';
import {useHasRole} from '@providers/AccountContext';
import ImportLink from '@components/Buttons/ImportLink';
import {useShiftCreation} from './useShiftCreation';

const NoShifts = ({rota, title}) => {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const isFiltered =
    useHasRole('supervisor') && Object.values(rota.filters).some(Boolean);
  const addShift = useShiftCreation(rota);
  const hintKey = isAdmin ? 'shifts.emptyAdminHint' : 'shifts.emptyHint';

  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={title}
      message={t(isFiltered ? 'shifts.emptyFilteredHint' : hintKey)}
      action={
        isAdmin && {icon: 'plus', label: t('shifts.addOne'), onPress: addShift}
      }>
      {isAdmin && <ImportLink kind="shifts" />}
    </EmptyState>
  );
};

export default NoShifts;
