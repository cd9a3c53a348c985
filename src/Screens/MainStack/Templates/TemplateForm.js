import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import TextField from '@components/TextInput/TextField';
import {useToast} from '@providers/ToastProvider';
import {useDraftExit} from '@utils/Hooks/useDraftExit';
import ConflictSheet from './ConflictSheet';
import EditableItemList from './EditableItemList';
import ItemSheet from './ItemSheet';
import {TEMPLATE_ROUTES} from './routeNames';
import {MAX_ITEM_COUNT} from './templateDraft';
import {buildItemForm, createItem} from './templateItem';
import TemplatePreview from './TemplatePreview';
import {listChanges} from './templateVersions';
import {useTemplateSave} from './useTemplateSave';

const TABS = ['items', 'preview'];

/** Besides `title`, the props are the result of `useDraft`, once its draft has loaded. */
const TemplateForm = ({title, draft, isResumed, updateDraft, discardDraft}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [tab, setTab] = useState('items');
  const {exitScreen, sheetProps} = useDraftExit({
    hasChanges: listChanges(draft.base, draft).length > 0,
    discardDraft,
  });
  const {errors, isSaving, submitTemplate, conflictProps} = useTemplateSave({
    draft,
    updateDraft,
    async onSaved({id, name, version}) {
      await discardDraft();
      showSuccess(t('templateEditor.saved', {name, version}));
      exitScreen(
        draft.routeParams.id
          ? StackActions.pop()
          : StackActions.replace(TEMPLATE_ROUTES.DETAIL, {id}),
      );
    },
  });
  const itemCount = draft.items.length;

  const listHeader = (
    <>
      {isResumed && (
        <Banner icon="history" message={t('templateEditor.resumed')} />
      )}
      <Card>
        <TextField
          isRequired
          label={t('templateEditor.name')}
          hint={draft.routeParams.id && t('templateEditor.versionHint')}
          value={draft.name}
          error={errors.name}
          onChangeText={name => updateDraft(() => ({name}))}
        />
      </Card>
      {errors.items && <Banner tone="danger" message={errors.items} />}
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={title}
          subtitle={t('templates.itemCount', {count: itemCount})}>
          <UnderlineTabs
            tabs={TABS.map(value => ({
              value,
              label: t(`templateDetail.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <ActionButton
            variant="secondary"
            icon="plus"
            label={t('templateEditor.addItem')}
            disabledReason={
              itemCount >= MAX_ITEM_COUNT &&
              t('templateEditor.tooManyItems', {count: MAX_ITEM_COUNT})
            }
            onPress={() =>
              updateDraft(() => ({itemForm: buildItemForm(createItem())}))
            }
          />
          <ActionButton
            label={t('common.save')}
            isLoading={isSaving}
            onPress={submitTemplate}
          />
        </>
      }>
      {tab === 'items' ? (
        <EditableItemList
          items={draft.items}
          header={listHeader}
          updateDraft={updateDraft}
        />
      ) : (
        <TemplatePreview template={draft} />
      )}
      {draft.itemForm && <ItemSheet draft={draft} updateDraft={updateDraft} />}
      {conflictProps && <ConflictSheet {...conflictProps} />}
      <MenuSheet {...sheetProps} title={t('templateEditor.leaveTitle')} />
    </ScreenLayout>
  );
};

export default TemplateForm;
