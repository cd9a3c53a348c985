import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useLookup} from '@providers/LookupProvider';
import {useDraft} from '@utils/Hooks/useDraft';
import {createTemplateDraft, getTemplateDraftKey} from './templateDraft';
import TemplateForm from './TemplateForm';

/** Route parameters: `id` edits a template, `sourceId` duplicates one, and neither creates one. */
const TemplateEditor = ({route: {params = {}}}) => {
  const {t} = useTranslation();
  const template = useLookup('template').byId[params.id ?? params.sourceId];
  const draftState = useDraft(getTemplateDraftKey(params), () =>
    createTemplateDraft(
      params,
      template && {...template, name: template.storedName},
    ),
  );
  const title = t(
    params.id ? 'templateDetail.edit' : 'templateEditor.newTitle',
  );
  return draftState.draft ? (
    <TemplateForm {...draftState} title={title} />
  ) : (
    <PendingScreen title={title} />
  );
};

export default TemplateEditor;
