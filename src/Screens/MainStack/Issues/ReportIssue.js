import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {
  applyPrefill,
  chooseIssueDraftKey,
  createIssueDraft,
  hasIssueContent,
} from '@domain/issueDraft';
import {useSyncEngine} from '@providers/AccountContext';
import {listDrafts} from '@sync/queries/drafts';
import {useDraft} from '@utils/Hooks/useDraft';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import IssueForm from './IssueForm';

const NO_PARAMS = {};

/** Returns the key of the draft that the route's `params` open, or undefined while it is looked up. */
const useIssueDraftKey = params => {
  const {database} = useSyncEngine();
  const throwInRender = useThrowInRender();
  const [lookup, setLookup] = useState(null);

  useEffect(() => {
    listDrafts(database, 'issue').then(storedDrafts => {
      const draftKey = chooseIssueDraftKey(storedDrafts, params.assetId);
      setLookup({params, draftKey});
    }, throwInRender);
  }, [database, params, throwInRender]);

  return (
    params.draftKey ?? (lookup?.params === params ? lookup.draftKey : undefined)
  );
};

const PendingReport = () => {
  const {t} = useTranslation();
  return <PendingScreen title={t('reportIssue.title')} />;
};

const IssueDraftLoader = ({draftKey, params}) => {
  const navigation = useNavigation();
  const draftState = useDraft(draftKey, () => createIssueDraft(params.assetId));
  const {updateDraft} = draftState;
  const isLoaded = Boolean(draftState.draft);

  useEffect(() => {
    if (!isLoaded || params.draftKey) {
      return;
    }
    if (hasIssueContent(params)) {
      updateDraft(draft => applyPrefill(draft, params));
    }
    // If this route is restored after a kill, it resumes the draft and applies no second prefill.
    navigation.setParams({draftKey});
  }, [draftKey, isLoaded, navigation, params, updateDraft]);

  return isLoaded ? <IssueForm {...draftState} /> : <PendingReport />;
};

/**
 * Route parameters, all optional: the `draftKey` of a report to resume, or else `assetId` and the
 * `severity`, `description` and `photoKeys` to pre-fill.
 */
const ReportIssue = ({route: {params = NO_PARAMS}}) => {
  const draftKey = useIssueDraftKey(params);
  return draftKey ? (
    <IssueDraftLoader key={draftKey} draftKey={draftKey} params={params} />
  ) : (
    <PendingReport />
  );
};

export default ReportIssue;
