import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';
import ChangeList from './ChangeList';

/** Shows what others changed between `base` and the template version `newerVersion`. */
const ConflictSheet = ({base, newerVersion, ...sheetProps}) => {
  const {t} = useTranslation();
  const author = useLookup('user').byId[newerVersion.authorId];
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('templateConflict.title')}
      message={t('templateConflict.message', {
        author: author?.name ?? t('templateConflict.someone'),
        version: newerVersion.version,
      })}
      confirmLabel={t('templateConflict.confirm')}
      cancelLabel={t('forms.keepEditing')}>
      <SectionCard title={t('templateConflict.changes')}>
        <ChangeList previous={base} current={newerVersion} />
      </SectionCard>
      <Banner message={t('templateConflict.mergeHint')} />
    </ConfirmSheet>
  );
};

export default ConflictSheet;
