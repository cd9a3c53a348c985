import {useTranslation} from 'react-i18next';
import {useSyncEngine} from '@providers/AccountContext';
import {useSessionManager} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {getDraft} from '@sync/drafts';
import {reportDraftFindings} from '@sync/draftSubmission';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/** Returns the banner action that reports the findings of a stored draft. `authorId` is set for another user's. */
export const useReportAction = ({draftKey, authorId}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sessionManager = useSessionManager();
  const syncEngine = useSyncEngine();

  const [reportFindings] = useAsyncAction(async () => {
    if (authorId) {
      await sessionManager.reportForeignDraft({authorId, draftKey});
    } else {
      const draft = await getDraft(syncEngine.database, draftKey);
      await reportDraftFindings(syncEngine, {draftKey, draft});
    }
    showSuccess(t('findings.reported'));
  });
  return {label: t('findings.report'), onPress: reportFindings};
};
