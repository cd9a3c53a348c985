import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CategoryIcon from '@components/Assets/CategoryIcon';
import ListRow from '@components/Cards/ListRow';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {listOpenLoans} from '@sync/queries/loans';
import {formatDate, isPast} from '@utils/dates';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {joinDetails} from '@utils/text';
import {EXPIRY_ROUTES} from './routeNames';

const AssetRow = ({assetId, typeName, dateText, siteName, ...rowProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', assetId);
  const [loan] = useLocalQuery(listOpenLoans, {assetId}, 1) ?? [];
  const holder = useLookup('user').byId[loan?.borrowerUserId];
  return (
    <ListRow
      {...rowProps}
      title={asset?.name ?? ' '}
      subtitle={joinDetails(asset?.assetTag, typeName)}
      note={joinDetails(
        dateText,
        holder ? t('expiries.heldBy', {name: holder.name}) : siteName,
      )}
      onPress={() => navigation.navigate(ROUTES.ASSET_DETAIL, {id: assetId})}
    />
  );
};

/** The assets of one category and site whose certificates of one type expire on one day, or are missing. */
const CertificateGroupRow = ({group}) => {
  const {assetIds, certificateTypeId, siteId, expiresOn, requiredAt} = group;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSiteDate(siteId);
  const site = useLookup('site').byId[siteId];
  const category = useLookup('category').byId[group.categoryId];
  const typeName = useLookup('certificateType').byId[certificateTypeId]?.name;
  const isOverdue = expiresOn ? expiresOn < today : isPast(requiredAt);
  const dateText = expiresOn
    ? formatDate(expiresOn)
    : t(isOverdue ? 'expiries.requiredNow' : 'expiries.requiredFrom', {
        date: formatDate(requiredAt, site?.timeZone),
      });
  const rowProps = {
    leading: <CategoryIcon icon={category?.icon} size={40} />,
    noteColor: isOverdue ? 'danger' : undefined,
  };

  return assetIds.length === 1 ? (
    <AssetRow
      {...rowProps}
      assetId={assetIds[0]}
      typeName={typeName}
      dateText={dateText}
      siteName={site?.name}
    />
  ) : (
    <ListRow
      {...rowProps}
      title={joinDetails(
        category?.name,
        t('expiries.assetCount', {count: assetIds.length}),
      )}
      subtitle={typeName}
      note={joinDetails(dateText, site?.name)}
      onPress={() =>
        navigation.navigate(EXPIRY_ROUTES.CERTIFICATE_GROUP, {
          assetIds,
          certificateTypeId,
        })
      }
    />
  );
};

export default CertificateGroupRow;
