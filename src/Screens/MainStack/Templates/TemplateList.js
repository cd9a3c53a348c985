import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import SearchField from '@components/TextInput/SearchField';
import {GAP} from '@constants/sizing';
import {countAssetsByTemplateId, listTemplates} from '@sync/queries/templates';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {TEMPLATE_ROUTES} from './routeNames';
import TemplateListItem from './TemplateListItem';
import UnsavedTemplates from './UnsavedTemplates';

const TABS = ['active', 'archived'];

const TemplateList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('active');
  const [search, setSearch] = useState('');
  const isArchived = tab === 'archived';
  const list = useLocalList(listTemplates, {search, isArchived});
  const assetCounts = useLocalQuery(countAssetsByTemplateId);
  const createAction = {
    label: t('templateEditor.newTitle'),
    icon: 'plus',
    onPress: () => navigation.navigate(TEMPLATE_ROUTES.EDITOR),
  };
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.Templates')}
          actions={<IconButton {...createAction} color="link" />}>
          <UnderlineTabs
            tabs={TABS.map(value => ({
              value,
              label: t(`templates.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </ScreenHeader>
      }>
      <PagedList
        list={list}
        header={
          <View style={styles.header}>
            <SearchField
              label={t('templates.search')}
              value={search}
              onChangeText={setSearch}
            />
            <UnsavedTemplates />
          </View>
        }
        emptyState={
          search ? (
            <NoResults onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon={isArchived ? 'archive-outline' : 'format-list-checks'}
              title={t(`templates.empty.${tab}.title`)}
              message={t(`templates.empty.${tab}.message`)}
              action={!isArchived && createAction}
            />
          )
        }
        renderItem={template => (
          <TemplateListItem
            template={template}
            assetCount={assetCounts?.[template.id]}
            isSelected={template.id === selectedId}
            onPress={() => onSelect(template.id)}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default TemplateList;

const styles = StyleSheet.create({header: {gap: GAP}});
