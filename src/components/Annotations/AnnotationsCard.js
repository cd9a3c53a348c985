import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {useListAnnotationsInfiniteQuery} from '@api/annotationsApi';
import UnsentBadge from '@components/Badges/UnsentBadge';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import LinkButton from '@components/Buttons/LinkButton';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listSubmittedRecords} from '@sync/queries/outbox';
import {getCurrentTimestamp} from '@utils/clock';
import {formatDateTime} from '@utils/dates';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {mergeRecords} from '@utils/mergeRecords';
import {joinDetails} from '@utils/text';

/**
 * The notes on a record that cannot be edited.
 * @param {'inspectionId' | 'issueId' | 'loanId'} props.subjectField
 */
const AnnotationsCard = ({subjectField, subjectId, assetId}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const currentUser = useCurrentUser();
  const usersById = useLookup('user').byId;
  const noteSheet = useSheet();
  const {items, error, hasMore, loadMore} = useServerList(
    useListAnnotationsInfiniteQuery({[subjectField]: subjectId}),
  );
  const localAnnotations = useLocalQuery(
    listSubmittedRecords,
    'annotation',
    subjectField,
    subjectId,
  );
  const annotations = mergeRecords(
    items,
    localAnnotations,
    'writtenAt',
  ).reverse();

  const submitAnnotation = text => {
    const body = {
      [subjectField]: subjectId,
      text,
      writtenAt: getCurrentTimestamp(),
    };
    return outbox.submitEntries([
      {
        id: generateUuid(),
        kind: 'annotation',
        url: '/annotations',
        assetId,
        dependencyId: subjectId,
        body,
      },
    ]);
  };

  return (
    <>
      <SectionCard
        title={t('annotations.title')}
        action={{label: t('annotations.add'), onPress: noteSheet.openSheet}}>
        {annotations.map(
          ({id, text, authorId = currentUser.id, writtenAt, isUnsent}) => (
            <View key={id} style={styles.annotation}>
              <AppText>{text}</AppText>
              <AppText variant="secondary">
                {joinDetails(
                  usersById[authorId]?.name,
                  formatDateTime(writtenAt),
                )}
              </AppText>
              {isUnsent && <UnsentBadge />}
            </View>
          ),
        )}
        {error && <TextRow text={t('annotations.notLoaded')} />}
        {!error && annotations.length === 0 && (
          <TextRow text={t(items ? 'annotations.empty' : 'common.loading')} />
        )}
        {hasMore && (
          <LinkButton label={t('common.showMore')} onPress={loadMore} />
        )}
      </SectionCard>
      <NoteSheet
        {...noteSheet.props}
        title={t('annotations.add')}
        message={t('annotations.hint')}
        label={t('annotations.note')}
        confirmLabel={t('annotations.save')}
        onSubmit={submitAnnotation}
      />
    </>
  );
};

export default AnnotationsCard;

const styles = StyleSheet.create({
  annotation: {alignItems: 'flex-start', gap: 2, paddingVertical: GAP},
});
