import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {listDraftFindings} from '@domain/draftFindings';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {deleteDraft, getDraft, saveDraft} from '@sync/drafts';
import {reportDraftFindings, submitDraftEntries} from '@sync/draftSubmission';
import {useThrowInRender} from './useThrowInRender';

/**
 * Form state that is written to SQLite on every change, so it survives the app being killed.
 * `draft` is undefined while loading. `createDraft` is called only if none is stored.
 */
export const useDraft = (draftKey, createDraft) => {
  const syncEngine = useSyncEngine();
  const {database} = syncEngine;
  const {showError} = useToast();
  const throwInRender = useThrowInRender();
  const [state, setState] = useState({});
  const createInitialDraft = useEffectEvent(createDraft);
  // Null once the draft is submitted or discarded, so that a late update cannot store it again.
  const openDraftRef = useRef(null);

  useEffect(() => {
    getDraft(database, draftKey).then(storedDraft => {
      const draft = storedDraft ?? createInitialDraft();
      openDraftRef.current = draft;
      setState({draft, isResumed: Boolean(storedDraft)});
    }, throwInRender);
  }, [database, draftKey, throwInRender]);

  /** `getChanges(draft)` returns the fields to replace. */
  const updateDraft = useCallback(
    getChanges => {
      if (!openDraftRef.current) {
        return;
      }
      const previousDraft = openDraftRef.current;
      const draft = {...previousDraft, ...getChanges(previousDraft)};
      openDraftRef.current = draft;
      setState(previousState => ({...previousState, draft}));
      saveDraft(database, draftKey, draft).catch(showError);
    },
    [database, draftKey, showError],
  );

  const closeDraft = async commitDeletion => {
    const openDraft = openDraftRef.current;
    openDraftRef.current = null;
    try {
      return await commitDeletion(openDraft);
    } catch (error) {
      openDraftRef.current = openDraft;
      throw error;
    }
  };

  /** Reports each finding as a critical issue. A loan or return draft stays open with its other assets. */
  const reportFindings = async () => {
    const remainingDraft = await closeDraft(draft =>
      reportDraftFindings(syncEngine, {draftKey, draft}),
    );
    if (remainingDraft) {
      openDraftRef.current = remainingDraft;
      setState(previousState => ({...previousState, draft: remainingDraft}));
    }
  };

  return {
    ...state,
    findings: listDraftFindings(draftKey, state.draft),
    reportFindings,
    updateDraft,
    /** A draft that is still loading is kept, since the user has not seen its content. */
    discardDraft: async () =>
      state.draft && closeDraft(() => deleteDraft(database, draftKey)),
    /** Replaces the draft with outbox entries in one transaction. See `submitDraftEntries`. */
    submitDraft: (entries, options) =>
      closeDraft(draft =>
        submitDraftEntries(syncEngine, {...options, draftKey, draft, entries}),
      ),
  };
};
