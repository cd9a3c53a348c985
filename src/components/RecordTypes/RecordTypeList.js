import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import LookupListScreen from '@components/Lists/LookupListScreen';
import EmptyState from '@components/States/EmptyState';
import {useLookup} from '@providers/LookupProvider';
import {searchRecords} from '@utils/searchRecords';

/** @param {'certificateType' | 'qualificationType'} props.entity also the key of its texts */
const RecordTypeList = ({entity, icon, formRouteName}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recordTypes = [...useLookup(entity).list].sort(
    (first, second) => first.isArchived - second.isArchived,
  );
  const addAction = {
    label: t('recordTypes.add'),
    onPress: () => navigation.navigate(formRouteName),
  };

  return (
    <LookupListScreen
      title={t(`${entity}.listTitle`)}
      addAction={addAction}
      searchLabel={t('recordTypes.search')}
      selectRecords={({search}) =>
        searchRecords(recordTypes, search, ['name', 'basis'])
      }
      formatCount={count => t('recordTypes.count', {count})}
      renderItem={({id, name, basis, intervalMonths, isArchived}) => (
        <RecordCard
          leading={<IconCircle icon={icon} size={48} />}
          title={name}
          subtitle={basis}
          badges={
            isArchived && (
              <StatusBadge
                fill="neutral"
                icon="archive-outline"
                label={t('recordTypes.archived')}
              />
            )
          }
          note={
            intervalMonths
              ? t('recordTypes.interval', {count: intervalMonths})
              : t('recordTypes.noInterval')
          }
          onPress={() => navigation.navigate(formRouteName, {id})}
        />
      )}
      emptyState={
        <EmptyState
          icon={icon}
          title={t('recordTypes.empty')}
          message={t(`${entity}.emptyHint`)}
          action={{...addAction, icon: 'plus'}}
        />
      }
    />
  );
};

export default RecordTypeList;
