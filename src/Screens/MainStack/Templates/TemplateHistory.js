import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import PagedList from '@components/Lists/PagedList';
import {useLookup} from '@providers/LookupProvider';
import {listTemplateVersions} from '@sync/queries/templates';
import {formatDateTime} from '@utils/dates';
import {useLocalList} from '@utils/Hooks/useLists';
import {joinDetails} from '@utils/text';
import ChangeList from './ChangeList';

const VersionCard = ({templateVersion, isCurrent}) => {
  const {t} = useTranslation();
  const {version, authorId, createdAt, items, previous} = templateVersion;
  const author = useLookup('user').byId[authorId];
  return (
    <SectionCard
      title={t('templates.version', {version})}
      caption={isCurrent && t('templateChanges.current')}>
      <TextRow
        text={joinDetails(
          authorId ? author?.name : t('templateChanges.starter'),
          formatDateTime(createdAt),
        )}
      />
      {previous ? (
        <ChangeList previous={previous} current={templateVersion} />
      ) : (
        <TextRow
          variant="label"
          text={t('templateChanges.created', {count: items.length})}
        />
      )}
    </SectionCard>
  );
};

const TemplateHistory = ({template}) => {
  const list = useLocalList(listTemplateVersions, {templateId: template.id});
  return (
    <PagedList
      list={list}
      renderItem={templateVersion => (
        <VersionCard
          templateVersion={templateVersion}
          isCurrent={templateVersion.version === template.version}
        />
      )}
    />
  );
};

export default TemplateHistory;
