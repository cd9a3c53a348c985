import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {ROUTES} from '@constants/routeNames';
import {useSheet} from '@utils/Hooks/useSheet';

const AssetListMenu = ({onStartSelection}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menuSheet = useSheet();

  return (
    <>
      <MoreActionsButton
        label={t('assets.listMenu')}
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        {...menuSheet.props}
        title={t('routes.Assets')}
        actions={[
          onStartSelection && {
            icon: 'checkbox-multiple-marked-outline',
            label: t('bulkAssets.select'),
            hint: t('bulkAssets.selectHint'),
            onPress: onStartSelection,
          },
          {
            icon: 'file-upload-outline',
            label: t('imports.assets.title'),
            hint: t('imports.menuHint'),
            onPress: () =>
              navigation.navigate(ROUTES.IMPORT_FILE, {kind: 'assets'}),
          },
          {
            icon: 'file-download-outline',
            label: t('reports.exportRegister'),
            hint: t('reports.exportRegisterHint'),
            onPress: () =>
              navigation.navigate(ROUTES.REPORTS, {type: 'assets'}),
          },
          {
            icon: 'qrcode',
            label: t('labels.title'),
            hint: t('labels.menuHint'),
            onPress: () => navigation.navigate(ROUTES.PRINT_LABELS),
          },
          {
            icon: 'certificate-outline',
            label: t('examinerVisit.action'),
            hint: t('examinerVisit.menuHint'),
            onPress: () => navigation.navigate(ROUTES.EXAMINER_VISIT),
          },
        ]}
      />
    </>
  );
};

export default AssetListMenu;
