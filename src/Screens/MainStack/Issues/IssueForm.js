import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import DraftExitSheet from '@components/Drafts/DraftExitSheet';
import FooterError from '@components/Forms/FooterError';
import FormScrollContent from '@components/Forms/FormScrollContent';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PhotoField from '@components/Media/PhotoField';
import TextField from '@components/TextInput/TextField';
import {ROUTES} from '@constants/routeNames';
import {useCurrentUser} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import AssetPickerField from '@components/Assets/AssetPickerField';
import {getFieldErrors} from '@utils/getFieldErrors';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {
  buildIssueEntry,
  hasIssueContent,
  ISSUE_SCHEMA,
} from '@domain/issueDraft';
import SeverityField from './SeverityField';

/** The props are the result of `useDraft`, once its draft has loaded. */
const IssueForm = ({
  draft,
  isResumed,
  findings,
  updateDraft,
  discardDraft,
  submitDraft,
  reportFindings,
}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const user = useCurrentUser();
  const asset = useLocalRecord('asset', draft.assetId);
  const [submitCount, setSubmitCount] = useState(0);
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: hasIssueContent(draft),
    discardDraft,
    findings,
    reportFindings,
  });
  const errors = submitCount > 0 ? getFieldErrors(ISSUE_SCHEMA, draft) : {};
  const changeFields = changes => updateDraft(() => changes);

  const [submitIssue, isSubmitting] = useAsyncAction(async () => {
    setSubmitCount(count => count + 1);
    if (!ISSUE_SCHEMA.isValidSync(draft)) {
      return;
    }
    await submitDraft([
      buildIssueEntry(draft, {siteId: asset?.siteId, reportedBy: user.id}),
    ]);
    showSuccess(t('reportIssue.saved'));
    exitScreen(StackActions.replace(ROUTES.ISSUE_DETAIL, {id: draft.id}));
  });

  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={t('reportIssue.title')} />}
      footer={
        <>
          <FooterError
            message={Object.keys(errors).length > 0 && t('forms.invalid')}
          />
          <ActionButton
            label={t('reportIssue.submit')}
            isLoading={isSubmitting}
            onPress={submitIssue}
          />
        </>
      }>
      <FormScrollContent submitCount={submitCount} isSubmitting={isSubmitting}>
        {isResumed && (
          <Banner icon="history" message={t('reportIssue.resumed')} />
        )}
        <Card>
          <AssetPickerField
            isRequired
            label={t('reportIssue.asset')}
            value={draft.assetId}
            error={errors.assetId}
            onChange={assetId => changeFields({assetId})}
          />
        </Card>
        <Card>
          <SeverityField
            isRequired
            label={t('reportIssue.severity')}
            value={draft.severity}
            error={errors.severity}
            onChange={severity => changeFields({severity})}
          />
        </Card>
        <Card>
          <TextField
            isRequired
            multiline
            label={t('reportIssue.description')}
            hint={t('reportIssue.descriptionHint')}
            value={draft.description}
            error={errors.description}
            onChangeText={description => changeFields({description})}
          />
          <PhotoField
            label={t('photos.label')}
            hint={t('reportIssue.photosHint')}
            value={draft.photoKeys}
            onChange={photoKeys => changeFields({photoKeys})}
          />
        </Card>
      </FormScrollContent>
      <DraftExitSheet
        {...sheetProps}
        title={t('reportIssue.leaveTitle')}
        assetIds={draft.assetId ? [draft.assetId] : []}
      />
    </ScreenLayout>
  );
};

export default IssueForm;
