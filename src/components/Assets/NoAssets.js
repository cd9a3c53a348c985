import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import ImportLink from '@components/Buttons/ImportLink';

const NoAssets = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  return (
    <EmptyState
      icon="toolbox-outline"
      title={t('assets.empty')}
      message={t(isSupervisor ? 'assets.emptyHint' : 'assets.emptyStaffHint')}
      action={
        isSupervisor && {
          icon: 'plus',
          label: t('assets.addFirst'),
          onPress: () => navigation.navigate(ROUTES.ASSET_FORM),
        }
      }>
      {isSupervisor && <ImportLink kind="assets" />}
    </EmptyState>
  );
};

export default NoAssets;
