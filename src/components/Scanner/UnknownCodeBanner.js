import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {parseLabelAssetId} from '@domain/assetCodes';
import {useHasRole, useSyncStatus} from '@providers/AccountContext';
import {listAssetsByCode} from '@sync/queries/assetCodes';
import {isOffline} from '@sync/syncEngine';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const MAX_SHOWN_CODE_LENGTH = 40;

const truncateCode = code =>
  code.length > MAX_SHOWN_CODE_LENGTH
    ? `${code.slice(0, MAX_SHOWN_CODE_LENGTH)}…`
    : code;

/** Says that `code` matches no asset, until one that has it is created or pulled. */
const UnknownCodeBanner = ({code, onLink}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const isDisconnected = useSyncStatus(isOffline);
  const assets = useLocalQuery(listAssetsByCode, code);

  if (assets?.length > 0) {
    return null;
  }
  if (parseLabelAssetId(code)) {
    return (
      <Banner
        tone="danger"
        icon="cancel"
        title={t('scanner.unknownLabel')}
        message={t('scanner.unknownLabelHint', {
          context: isDisconnected ? 'offline' : undefined,
        })}
      />
    );
  }
  const bannerProps = {
    isAnnounced: true,
    tone: 'warning',
    icon: 'barcode-off',
    title: t('scanner.unknownCode', {code: truncateCode(code)}),
  };
  if (!isSupervisor || isDisconnected) {
    return (
      <Banner
        {...bannerProps}
        message={t(isSupervisor ? 'scanner.linkOffline' : 'scanner.askToLink')}
      />
    );
  }
  return (
    <Banner
      {...bannerProps}
      message={t('scanner.linkHint')}
      secondaryAction={{
        label: t('scanner.newAsset'),
        onPress: () => navigation.navigate(ROUTES.ASSET_FORM, {barcode: code}),
      }}
      action={{label: t('scanner.link'), onPress: onLink}}
    />
  );
};

export default UnknownCodeBanner;
