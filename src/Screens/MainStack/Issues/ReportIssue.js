import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useDraft} from '@utils/Hooks/useDraft';
import {
  applyPrefill,
  createIssueDraft,
  getIssueDraftKey,
  hasIssueContent,
} from '@domain/issueDraft';
import IssueForm from './IssueForm';

/** Route parameters, all optional: `assetId`, `severity`, `description` and `photoKeys`. */
const ReportIssue = ({route: {params}}) => {
  const {t} = useTranslation();
  const draftState = useDraft(getIssueDraftKey(params?.assetId), () =>
    createIssueDraft(params?.assetId),
  );
  const {updateDraft} = draftState;
  const isLoaded = Boolean(draftState.draft);

  useEffect(() => {
    if (isLoaded && params && hasIssueContent(params)) {
      updateDraft(draft => applyPrefill(draft, params));
    }
  }, [isLoaded, params, updateDraft]);

  return isLoaded ? (
    <IssueForm {...draftState} />
  ) : (
    <PendingScreen title={t('reportIssue.title')} />
  );
};

export default ReportIssue;
