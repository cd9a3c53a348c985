import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useSaveTemplateMutation} from '@api/templatesApi';
import {useToast} from '@providers/ToastProvider';
import {getRecord} from '@sync/queries/records';
import {getTemplateVersion} from '@sync/queries/templates';
import {getFieldErrors} from '@utils/getFieldErrors';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useFreshQuery} from '@utils/Hooks/useFreshQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {TEMPLATE_SCHEMA} from './templateDraft';
import {mergeVersions} from './templateVersions';

const getNewestVersion = async (database, id) => {
  const {version} = await getRecord(database, 'template', id);
  return getTemplateVersion(database, id, version);
};

/** Saves a template draft. After a refusal for a stale version, `conflictProps` are for a `ConflictSheet`. */
export const useTemplateSave = ({draft, updateDraft, onSaved}) => {
  const {showNotice} = useToast();
  const runFreshQuery = useFreshQuery();
  const [saveTemplate] = useSaveTemplateMutation();
  const conflictSheet = useSheet();
  const [newerVersion, setNewerVersion] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const {id} = draft.routeParams;

  // The draft keeps the id, because it can be resumed after a lost response and a restart.
  const createTemplate = async content => {
    const clientId = draft.clientId ?? generateUuid();
    updateDraft(() => ({clientId}));
    const template = await saveTemplate({clientId, ...content}).unwrap();
    // An earlier attempt may have stored other content. Unchanged content makes no new version.
    return draft.clientId
      ? saveTemplate({id: clientId, ...content}).unwrap()
      : template;
  };

  const sendContent = (content, base) =>
    id
      ? saveTemplate({id, version: base.version, ...content}).unwrap()
      : createTemplate(content);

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
      try {
        await onSaved(await sendContent({name, items}, base));
      } catch (error) {
        if (error.code !== 'template_version_stale') {
          throw error;
        }
        setNewerVersion(await runFreshQuery(getNewestVersion, id));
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
