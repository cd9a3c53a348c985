import {useTranslation} from 'react-i18next';
import FormSection from '@components/Forms/FormSection';
import PagedList from '@components/Lists/PagedList';
import AppText from '@components/Text/AppText';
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
    <FormSection
      title={joinDetails(
        t('templates.version', {version}),
        isCurrent && t('templateChanges.current'),
      )}
      hint={joinDetails(
        authorId ? author?.name : t('templateChanges.starter'),
        formatDateTime(createdAt),
      )}>
      {previous ? (
        <ChangeList previous={previous} current={templateVersion} />
      ) : (
        <AppText variant="label">
          {t('templateChanges.created', {count: items.length})}
        </AppText>
      )}
    </FormSection>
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
