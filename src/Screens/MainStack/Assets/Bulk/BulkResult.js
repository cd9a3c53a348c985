import {useTranslation} from 'react-i18next';
import AssetRowList from '@components/Assets/AssetRowList';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {ROUTES} from '@constants/routeNames';

/** Lists the assets that the server refused, by reason. The parameter `operation` is `edit` or `archive`. */
const BulkResult = ({route, navigation}) => {
  const {t} = useTranslation();
  const {operation, acceptedCount, refusals} = route.params;
  const refusedCount = refusals.flatMap(({assetIds}) => assetIds).length;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t(`bulkAssets.${operation}.title`)}
        />
      }
      footer={
        <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      }>
      <ScrollContent>
        {acceptedCount > 0 && (
          <Banner
            tone="success"
            title={t(`bulkAssets.${operation}.done`, {count: acceptedCount})}
          />
        )}
        <Banner
          isAnnounced
          tone="warning"
          title={t(`bulkAssets.${operation}.refused`, {count: refusedCount})}
        />
        {refusals.map(({code, assetIds}) => (
          <SectionCard
            key={code}
            title={t('bulkAssets.refusal', {context: code})}
            caption={t('assets.count', {count: assetIds.length})}>
            <TextRow text={t('bulkAssets.refusalHint', {context: code})} />
            <AssetRowList
              assetIds={assetIds}
              onSelect={id => navigation.navigate(ROUTES.ASSET_DETAIL, {id})}
            />
          </SectionCard>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default BulkResult;
