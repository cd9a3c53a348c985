import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {describeTemplate} from './describeTemplate';

const TemplateListItem = ({template, assetCount, ...cardProps}) => {
  const {t} = useTranslation();
  const renderBadge = () => {
    if (template.archivedAt) {
      return (
        <StatusBadge
          fill="neutral"
          icon="archive-outline"
          label={t('templates.tabs.archived')}
        />
      );
    }
    return (
      template.needsReview && (
        <StatusBadge
          fill="due"
          icon="alert-outline"
          label={t('templates.needsReview')}
        />
      )
    );
  };
  return (
    <RecordCard
      {...cardProps}
      leading={<IconCircle icon="format-list-checks" size={44} />}
      title={template.name}
      subtitle={describeTemplate(template, assetCount)}
      badges={renderBadge()}
    />
  );
};

export default TemplateListItem;
