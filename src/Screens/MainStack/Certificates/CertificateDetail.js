import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useGetCertificateQuery,
  useVoidCertificateMutation,
} from '@api/certificatesApi';
import Banner from '@components/Banners/Banner';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import FormSection from '@components/Forms/FormSection';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import DocumentGrid from '@components/Media/DocumentGrid';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';
import CertificateFacts from './CertificateFacts';
import DefectsCard from './DefectsCard';

const CertificateDetail = ({route}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const voidSheet = useSheet();
  const [voidCertificate] = useVoidCertificateMutation();
  const {id} = route.params;
  const {
    record: certificate,
    error,
    refetch,
  } = useClosableRecord('certificate', id, useGetCertificateQuery);
  const asset = useLocalRecord('asset', certificate?.assetId);
  if (!certificate) {
    return (
      <PendingScreen
        title={t('certificates.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const {assetId, certificateTypeId, documentKeys, voidedAt} = certificate;
  const actions = (
    <>
      {!voidedAt && (
        <ActionButton
          variant="secondary"
          label={t('certificates.void.action')}
          onPress={voidSheet.openSheet}
        />
      )}
      <ActionButton
        label={t('certificates.addReport')}
        onPress={() =>
          navigation.replace(ROUTES.CERTIFICATE_FORM, {
            assetId,
            certificateTypeId,
          })
        }
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('certificates.title')}
          subtitle={joinDetails(asset?.name, asset?.assetTag)}
          actions={
            <IconButton
              icon="history"
              size={24}
              label={t('certificates.history')}
              onPress={() =>
                navigation.navigate(
                  ROUTES.CERTIFICATE_HISTORY,
                  {assetId},
                  {pop: true},
                )
              }
            />
          }
        />
      }
      footer={isSupervisor && actions}>
      <ScrollContent>
        {voidedAt && (
          <Banner
            tone="warning"
            icon="cancel"
            title={t('certificates.void.banner')}
            message={certificate.voidReason}
          />
        )}
        <CertificateFacts certificate={certificate} siteId={asset?.siteId} />
        {documentKeys.length > 0 ? (
          <FormSection
            title={t('certificates.report')}
            hint={t('certificates.openHint')}>
            <DocumentGrid mediaKeys={documentKeys} />
          </FormSection>
        ) : (
          <Banner
            tone="warning"
            icon="file-alert-outline"
            title={t('certificates.noDocument')}
            message={t('certificates.noDocumentHint')}
          />
        )}
        <DefectsCard
          defects={certificate.defects}
          openIssues={asset?.openIssues}
        />
        <LinkedAssetCard assetId={assetId} />
      </ScrollContent>
      <NoteSheet
        {...voidSheet.props}
        isDestructive
        title={t('certificates.void.title', {tag: asset?.assetTag})}
        message={t('certificates.void.message')}
        label={t('certificates.void.reason')}
        confirmLabel={t('certificates.void.confirm')}
        onSubmit={reason => voidCertificate({id, reason}).unwrap()}
        onConfirmed={() => showSuccess(t('certificates.void.done'))}
      />
    </ScreenLayout>
  );
};

export default CertificateDetail;
