import {useState} from 'react';
import {useSaveTemplateMutation} from '@api/templatesApi';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {getRecord} from '@sync/queries/records';
import {getTemplateVersion} from '@sync/queries/templates';
import {getFieldErrors} from '@utils/getFieldErrors';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useClientId} from '@utils/Hooks/useClientId';
import {useSheet} from '@utils/Hooks/useSheet';
import {TEMPLATE_SCHEMA} from './templateDraft';
import {mergeVersions} from './templateVersions';

/** Saves a template draft. After a refusal for a stale version, `conflictProps` are for a `ConflictSheet`. */
export const useTemplateSave = ({draft, updateDraft, onSaved}) => {
  const {showNotice} = useToast();
  const {database, pullChanges} = useSyncEngine();
  const [saveTemplate] = useSaveTemplateMutation();
  const getClientId = useClientId();
  const conflictSheet = useSheet();
  const [newerVersion, setNewerVersion] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const {id} = draft.routeParams;

  const pullNewestVersion = async () => {
    const pullError = await pullChanges();
    if (pullError) {
      throw pullError;
    }
    const {version} = await getRecord(database, 'template', id);
    return getTemplateVersion(database, id, version);
  };

  const [saveContent, isSaving] = useAsyncAction(
    async ({name, items, base}) => {
      setShowsErrors(true);
      const [validationMessage] = Object.values(
        getFieldErrors(TEMPLATE_SCHEMA, {name, items}),
      );
      if (validationMessage) {
        showNotice(validationMessage);
        return;
      }
      const identity = id
        ? {id, version: base.version}
        : {clientId: getClientId({name, items})};
      try {
        await onSaved(await saveTemplate({...identity, name, items}).unwrap());
      } catch (error) {
        if (error.code !== 'template_version_stale') {
          throw error;
        }
        setNewerVersion(await pullNewestVersion());
        conflictSheet.openSheet();
      }
    },
  );

  const saveMergedContent = () => {
    const content = {
      ...mergeVersions({base: draft.base, local: draft, remote: newerVersion}),
      base: newerVersion,
    };
    updateDraft(() => content);
    saveContent(content);
  };

  return {
    errors: showsErrors ? getFieldErrors(TEMPLATE_SCHEMA, draft) : {},
    isSaving,
    submitTemplate: () => saveContent(draft),
    conflictProps: newerVersion && {
      ...conflictSheet.props,
      base: draft.base,
      newerVersion,
      onConfirmed: saveMergedContent,
    },
  };
};
