import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import IconCircle from '@components/Icons/IconCircle';
import {joinDetails} from '@utils/text';
import {describeAnswerType} from './templateItem';
import {listChanges} from './templateVersions';

const COLLAPSED_CHANGE_COUNT = 10;

const CHANGE_STYLES = {
  renamed: {icon: 'rename-outline', fill: 'primary'},
  added: {icon: 'plus', fill: 'success'},
  changed: {icon: 'pencil-outline', fill: 'primary'},
  removed: {icon: 'minus', fill: 'danger'},
  reordered: {icon: 'swap-vertical', fill: 'neutral'},
};

const describeItemEdit = (t, {item, previousItem, groups}) => {
  const textsByGroup = {
    label: t('templateChanges.reworded', {label: previousItem.label}),
    critical: t(
      item.critical
        ? 'templateChanges.nowCritical'
        : 'templateChanges.noLongerCritical',
    ),
    answer: t('templateChanges.answer', {
      current: describeAnswerType(item),
      previous: describeAnswerType(previousItem),
    }),
    guidance: item.guidance
      ? t('templateChanges.guidance', {guidance: item.guidance})
      : t('templateChanges.guidanceRemoved'),
  };
  return groups.map(group => textsByGroup[group]).join('\n');
};

const describeChange = (t, change) => {
  const {kind, item} = change;
  switch (kind) {
    case 'renamed':
      return {
        title: change.name,
        subtitle: t('templateChanges.renamed', {name: change.previousName}),
      };
    case 'reordered':
      return {title: t('templateChanges.reordered')};
    case 'changed':
      return {title: item.label, subtitle: describeItemEdit(t, change)};
    default:
      return {
        title: item.label,
        subtitle: joinDetails(
          t(`templateChanges.${kind}`),
          item.critical && t('severity.critical'),
          describeAnswerType(item),
        ),
      };
  }
};

/** What changed between two versions of a template. */
const ChangeList = ({previous, current}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listChanges(previous, current);
  const shownChanges = isExpanded
    ? changes
    : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return (
    <View>
      {shownChanges.map(change => (
        <ListRow
          key={change.item?.id ?? change.kind}
          leading={<IconCircle {...CHANGE_STYLES[change.kind]} size={28} />}
          {...describeChange(t, change)}
        />
      ))}
      {shownChanges.length < changes.length && (
        <LinkButton
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

export default ChangeList;
