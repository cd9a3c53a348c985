import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import IconButton from '@components/Buttons/IconButton';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {ROUTES} from '@constants/routeNames';
import {useSheet} from '@utils/Hooks/useSheet';
import {SHIFT_ROUTES} from './routeNames';
import {useShiftCreation} from './useShiftCreation';

const ShiftActions = ({rota}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const addShift = useShiftCreation(rota);

  return (
    <>
      <IconButton
        icon="plus"
        color="link"
        label={t('shiftForm.addTitle')}
        onPress={addShift}
      />
      <MoreActionsButton onPress={menuSheet.openSheet} />
      <MenuSheet
        {...menuSheet.props}
        title={t('routes.Shifts')}
        actions={[
          {
            icon: 'file-upload-outline',
            label: t('imports.shifts.title'),
            hint: t('imports.menuHint'),
            onPress: () =>
              navigation.navigate(ROUTES.IMPORT_FILE, {kind: 'shifts'}),
          },
          {
            icon: 'sync',
            label: t('routes.HrSync'),
            hint: t('hr.menuHint'),
            onPress: () => navigation.navigate(SHIFT_ROUTES.HR_SYNC),
          },
        ]}
      />
    </>
  );
};

export default ShiftActions;
