import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AssetRowList from '@components/Assets/AssetRowList';
import SectionCard from '@components/Cards/SectionCard';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';

const RoundSummary = ({round, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const assetIds = [...new Set(round.inspections.map(({assetId}) => assetId))];
  return (
    <ScrollContent>
      {children}
      <EmptyState
        icon="flag-checkered"
        title={t('round.complete')}
        message={t('round.completeHint')}
      />
      {assetIds.length > 0 && (
        <SectionCard title={t('round.checked')}>
          <AssetRowList
            assetIds={assetIds}
            onSelect={id => navigation.navigate(ROUTES.ASSET_DETAIL, {id})}
          />
        </SectionCard>
      )}
    </ScrollContent>
  );
};

export default RoundSummary;
