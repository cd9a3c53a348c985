import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {summariseDescription} from '@utils/describeRestriction';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {getDraftRoute} from './getDraftRoute';
import {useReportAction} from './useReportAction';

/**
 * Says that a draft finds an asset unsafe and offers to report it. Its author can also resume the draft.
 * @param props.finding an item of `listFindings`
 * @param {{label: string, onPress(): void}} [props.authorAction] replaces the action that resumes the draft
 */
const FindingBanner = ({finding, authorAction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', finding.assetId);
  const reportAction = useReportAction(finding);
  // The working set lacks an asset that was deleted or that belongs to another organisation.
  if (!asset) {
    return null;
  }

  const isForeign = Boolean(finding.authorId);
  const {name, params} = getDraftRoute(finding.draftKey);
  const resumeAction = {
    label: t('findings.finish'),
    onPress: () => navigation.navigate(name, params),
  };
  return (
    <DoNotUseBanner
      message={t(isForeign ? 'findings.foreign' : 'findings.own', {
        name: asset.name,
        assetTag: asset.assetTag,
        reason: summariseDescription(finding.reason),
      })}
      action={reportAction}
      secondaryAction={isForeign ? null : (authorAction ?? resumeAction)}
    />
  );
};

export default FindingBanner;
