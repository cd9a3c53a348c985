import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useArchiveTemplateMutation} from '@api/templatesApi';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {useToast} from '@providers/ToastProvider';
import {countAssignments} from '@sync/queries/assignments';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {TEMPLATE_ROUTES} from './routeNames';
import TemplateConfirmSheet from './TemplateConfirmSheet';

const TemplateMenu = ({template, assetCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showNotice} = useToast();
  const menuSheet = useSheet();
  const archiveSheet = useSheet();
  const [archiveTemplate] = useArchiveTemplateMutation();
  const assignmentCount = useLocalQuery(countAssignments, {
    templateId: template.id,
  })?.total;
  const inUseMessage =
    assetCount > 0 && t('templateDetail.archive.inUse', {count: assetCount});
  const actions = [
    {
      icon: 'content-copy',
      label: t('templateDetail.duplicate'),
      onPress: () =>
        navigation.navigate(TEMPLATE_ROUTES.EDITOR, {sourceId: template.id}),
    },
    !template.archivedAt && {
      icon: 'archive-outline',
      label: t('templateDetail.archive.action'),
      hint: inUseMessage,
      isDestructive: true,
      onPress: inUseMessage
        ? () => showNotice(inUseMessage)
        : archiveSheet.openSheet,
    },
  ];
  return (
    <>
      <MoreActionsButton onPress={menuSheet.openSheet} />
      <MenuSheet {...menuSheet.props} title={template.name} actions={actions} />
      <TemplateConfirmSheet
        {...archiveSheet.props}
        isDestructive
        template={template}
        action="archive"
        sendMutation={archiveTemplate}>
        {assignmentCount > 0 && (
          <Banner
            tone="warning"
            title={t('templateDetail.archive.openChecks', {
              count: assignmentCount,
            })}
            message={t('templateDetail.archive.openChecksHint', {
              count: assignmentCount,
            })}
          />
        )}
      </TemplateConfirmSheet>
    </>
  );
};

export default TemplateMenu;
