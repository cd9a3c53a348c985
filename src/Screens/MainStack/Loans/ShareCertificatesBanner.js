import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {listCurrentCertificates} from '@sync/queries/certificates';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteDate} from '@utils/Hooks/useSiteDate';

/** Offers the PDF of `loan` together with the documents of its asset's valid certificates. */
const ShareCertificatesBanner = ({loan, asset}) => {
  const {t} = useTranslation();
  const {exportFile, isExporting} = useFileExport();
  const today = useSiteDate(asset.siteId);
  const certificates = useLocalQuery(listCurrentCertificates, asset.id) ?? [];
  const documentKeys = certificates
    .filter(({expiresOn}) => expiresOn >= today)
    .flatMap(certificate => certificate.documentKeys);
  if (documentKeys.length === 0) {
    return null;
  }

  const tag = asset.assetTag;
  const shareAction = {
    label: t(
      isExporting
        ? 'certificates.share.preparing'
        : 'certificates.share.action',
    ),
    onPress: () =>
      exportFile({
        url: `/loans/${loan.id}/evidence.pdf`,
        fileName: `kitproof-loan-${tag}.pdf`,
        documents: [...new Set(documentKeys)].map((key, index) => ({
          key,
          fileStem: `kitproof-certificate-${tag}-${index + 1}`,
        })),
      }),
  };

  return (
    <Banner
      icon="certificate-outline"
      message={t(
        loan.isUnsent
          ? 'certificates.share.unsent'
          : 'certificates.share.message',
        {tag},
      )}
      action={!loan.isUnsent && shareAction}
    />
  );
};

export default ShareCertificatesBanner;
