import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRestoreTemplateMutation} from '@api/templatesApi';
import ActionButton from '@components/Buttons/ActionButton';
import {useToast} from '@providers/ToastProvider';
import {hasDraft} from '@sync/drafts';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {TEMPLATE_ROUTES} from './routeNames';
import {getTemplateDraftKey} from './templateDraft';

const TemplateActions = ({template, onReview}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const [restoreTemplate] = useRestoreTemplateMutation();
  const {id, name} = template;
  const isEditStarted = useLocalQuery(hasDraft, getTemplateDraftKey({id}));
  const [unarchiveTemplate, isRestoring] = useAsyncAction(async () => {
    await restoreTemplate(id).unwrap();
    showSuccess(t('templateDetail.restored', {name}));
  });

  if (template.archivedAt) {
    return (
      <ActionButton
        label={t('templateDetail.restore')}
        isLoading={isRestoring}
        onPress={unarchiveTemplate}
      />
    );
  }
  return (
    <>
      {template.needsReview && (
        <ActionButton
          variant="secondary"
          label={t('templateDetail.review.action')}
          onPress={onReview}
        />
      )}
      <ActionButton
        label={t(
          isEditStarted ? 'templateDetail.resume' : 'templateDetail.edit',
        )}
        onPress={() => navigation.navigate(TEMPLATE_ROUTES.EDITOR, {id})}
      />
    </>
  );
};

export default TemplateActions;
