import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useSyncEngine} from '@providers/AccountContext';
import {deleteDraft} from '@sync/drafts';
import {useSheet} from '@utils/Hooks/useSheet';
import FindingBanners from './FindingBanners';

/** Offers to report or discard the findings of a draft that can no longer be submitted. */
const UnfinishableDraftBanner = ({draftKey}) => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const discardSheet = useSheet();
  return (
    <>
      <FindingBanners
        isIncluded={finding =>
          finding.draftKey === draftKey && !finding.authorId
        }
        authorAction={{
          label: t('forms.discard'),
          onPress: discardSheet.openSheet,
        }}
      />
      <ConfirmSheet
        {...discardSheet.props}
        isDestructive
        title={t('findings.discardTitle')}
        message={t('findings.discardMessage')}
        confirmLabel={t('forms.discard')}
        onConfirm={() => deleteDraft(database, draftKey)}
      />
    </>
  );
};

export default UnfinishableDraftBanner;
