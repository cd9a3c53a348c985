import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import LinkButton from '@components/Buttons/LinkButton';
import ItemFields from './ItemFields';
import {MAX_ITEM_COUNT, upsertItem} from './templateDraft';
import {
  buildItemForm,
  createItem,
  getItemFormErrors,
  parseItemForm,
} from './templateItem';

/** Edits `draft.itemForm`. Every way of closing the sheet applies the form, so typed text is never lost. */
const ItemSheet = ({draft: {items, itemForm}, updateDraft}) => {
  const {t} = useTranslation();
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = getItemFormErrors(itemForm);
  const index = items.findIndex(item => item.id === itemForm.id);
  const isNew = index === -1;

  const applyForm = nextForm => {
    const hasErrors = Object.keys(errors).length > 0;
    setShowsErrors(hasErrors);
    if (!hasErrors) {
      updateDraft(() => ({
        items: upsertItem(items, parseItemForm(itemForm)),
        itemForm: nextForm,
      }));
    }
  };
  const removeItem = () =>
    updateDraft(() => ({
      items: items.filter(item => item.id !== itemForm.id),
      itemForm: null,
    }));
  const closeSheet = () =>
    isNew && !itemForm.label.trim() ? removeItem() : applyForm(null);

  return (
    <Sheet
      isOpen
      title={
        isNew
          ? t('templateItem.newTitle')
          : t('checklistItem.number', {number: index + 1})
      }
      onClose={closeSheet}
      footer={
        <>
          <ActionButton label={t('common.done')} onPress={closeSheet} />
          {!isNew && (
            <LinkButton
              color="danger"
              label={t('templateItem.remove')}
              onPress={removeItem}
            />
          )}
          {isNew && items.length + 1 < MAX_ITEM_COUNT && (
            <LinkButton
              label={t('templateItem.addAnother')}
              onPress={() => applyForm(buildItemForm(createItem()))}
            />
          )}
        </>
      }>
      <ItemFields
        form={itemForm}
        errors={showsErrors ? errors : {}}
        onChange={changes =>
          updateDraft(draft => ({
            itemForm: draft.itemForm && {...draft.itemForm, ...changes},
          }))
        }
      />
    </Sheet>
  );
};

export default ItemSheet;
