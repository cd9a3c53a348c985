import {array, object} from 'yup';
import i18n from '@translations/i18n';
import {defineOptionalText} from '@utils/validation';

/** The server enforces the same limit. */
export const MAX_ITEM_COUNT = 200;

export const TEMPLATE_SCHEMA = object({
  name: defineOptionalText().required(i18n.t('templateEditor.nameRequired')),
  items: array()
    .min(1, i18n.t('templateEditor.itemRequired'))
    .max(
      MAX_ITEM_COUNT,
      i18n.t('templateEditor.tooManyItems', {count: MAX_ITEM_COUNT}),
    )
    .test(
      'has-single-meter',
      i18n.t('templateEditor.tooManyMeters'),
      items => items.filter(item => item.isMeter).length <= 1,
    ),
});

/** `id` is the template to edit and `sourceId` the template to duplicate. A new template has neither. */
export const getTemplateDraftKey = ({id = 'new', sourceId}) =>
  sourceId ? `template:copy:${sourceId}` : `template:${id}`;

/** `base` is the content that editing started from, and `itemForm` the values of the open item sheet. */
export const createTemplateDraft = (
  routeParams,
  {name = '', items = [], version} = {},
) => {
  const content = {
    name: routeParams.sourceId
      ? i18n.t('templateEditor.copyName', {name})
      : name,
    items,
  };
  return {...content, routeParams, base: {...content, version}, itemForm: null};
};

export const moveItem = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  const [item] = movedItems.splice(fromIndex, 1);
  movedItems.splice(toIndex, 0, item);
  return movedItems;
};

export const upsertItem = (items, newItem) =>
  items.some(item => item.id === newItem.id)
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
