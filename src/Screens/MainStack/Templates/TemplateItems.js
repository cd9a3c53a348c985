import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import CriticalBadge from '@components/Badges/CriticalBadge';
import Banner from '@components/Banners/Banner';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useScrollProps} from '@components/Layout/useScrollProps';
import {joinLines} from '@utils/text';
import {describeAnswerType, ITEM_TYPE_ICONS} from './templateItem';

const TemplateItems = ({template: {items, needsReview, archivedAt}}) => {
  const {t} = useTranslation();
  const scrollProps = useScrollProps({});
  const renderBanner = () => {
    if (archivedAt) {
      return (
        <Banner
          tone="warning"
          icon="archive-outline"
          message={t('templateDetail.archived')}
        />
      );
    }
    return needsReview ? (
      <Banner
        tone="warning"
        title={t('templates.needsReview')}
        message={t('templateDetail.needsReview')}
      />
    ) : null;
  };
  return (
    <FlatList
      {...scrollProps}
      data={items}
      ListHeaderComponent={renderBanner()}
      renderItem={({item, index}) => (
        <SectionCard>
          <ListRow
            leading={<IconCircle icon={ITEM_TYPE_ICONS[item.type]} />}
            title={`${index + 1}. ${item.label}`}
            subtitle={joinLines(describeAnswerType(item), item.guidance)}
            badge={item.critical && <CriticalBadge />}
          />
        </SectionCard>
      )}
    />
  );
};

export default TemplateItems;
