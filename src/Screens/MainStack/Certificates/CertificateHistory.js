import {useTranslation} from 'react-i18next';
import {useListCertificatesInfiniteQuery} from '@api/certificatesApi';
import IconButton from '@components/Buttons/IconButton';
import RecordCard from '@components/Cards/RecordCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {joinDetails} from '@utils/text';
import CertificateBadge from './CertificateBadge';

/** Every certificate of one asset, including replaced and voided ones. */
const CertificateHistory = ({route, navigation}) => {
  const {t} = useTranslation();
  const {assetId} = route.params;
  const asset = useLocalRecord('asset', assetId);
  const today = useSiteDate(asset?.siteId);
  const typesById = useLookup('certificateType').byId;
  const list = useServerList(useListCertificatesInfiniteQuery({assetId}));
  const addAction = useHasRole('supervisor') && {
    icon: 'plus',
    label: t('certificates.add'),
    onPress: () => navigation.navigate(ROUTES.CERTIFICATE_FORM, {assetId}),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('certificates.history')}
          subtitle={joinDetails(asset?.name, asset?.assetTag)}
          actions={addAction && <IconButton color="link" {...addAction} />}
        />
      }>
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon="certificate-outline"
            title={t('certificates.empty')}
            message={t('certificates.emptyHint')}
            action={addAction}
          />
        }
        renderItem={certificate => (
          <RecordCard
            leading={<IconCircle icon="certificate-outline" size={48} />}
            title={typesById[certificate.certificateTypeId]?.name}
            subtitle={t('certificates.period', {
              start: formatDate(certificate.examinedOn),
              end: formatDate(certificate.expiresOn),
            })}
            badges={
              <CertificateBadge certificate={certificate} today={today} />
            }
            note={joinDetails(
              certificate.defects.length > 0 &&
                t('defects.count', {count: certificate.defects.length}),
              certificate.documentKeys.length === 0 &&
                t('certificates.noDocument'),
            )}
            onPress={() =>
              navigation.push(ROUTES.CERTIFICATE_DETAIL, {id: certificate.id})
            }
          />
        )}
      />
    </ScreenLayout>
  );
};

export default CertificateHistory;
