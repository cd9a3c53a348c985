import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReviewTemplateMutation} from '@api/templatesApi';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PendingScreen from '@components/States/PendingScreen';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {countAssetsByTemplateId} from '@sync/queries/templates';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {describeTemplate} from './describeTemplate';
import TemplateActions from './TemplateActions';
import TemplateConfirmSheet from './TemplateConfirmSheet';
import TemplateHistory from './TemplateHistory';
import TemplateItems from './TemplateItems';
import TemplateMenu from './TemplateMenu';
import TemplatePreview from './TemplatePreview';

const TAB_COMPONENTS = {
  items: TemplateItems,
  preview: TemplatePreview,
  history: TemplateHistory,
};

const TemplateDetail = ({id}) => {
  const {t} = useTranslation();
  const [tab, setTab] = useState('items');
  const reviewSheet = useSheet();
  const [reviewTemplate] = useReviewTemplateMutation();
  const template = useLocalRecord('template', id);
  const assetCount = useLocalQuery(countAssetsByTemplateId)?.[id];
  if (!template) {
    return (
      <PendingScreen
        title={t('templateDetail.title')}
        isMissing={template === null}
      />
    );
  }

  const TabContent = TAB_COMPONENTS[tab];
  const tabs = Object.keys(TAB_COMPONENTS).map(value => ({
    value,
    label: t(`templateDetail.tabs.${value}`),
  }));
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={template.name}
          subtitle={describeTemplate(template, assetCount)}
          actions={
            <TemplateMenu template={template} assetCount={assetCount} />
          }>
          <UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />
        </ScreenHeader>
      }
      footer={
        <TemplateActions template={template} onReview={reviewSheet.openSheet} />
      }>
      <TabContent template={template} />
      <TemplateConfirmSheet
        {...reviewSheet.props}
        template={template}
        action="review"
        sendMutation={reviewTemplate}
      />
    </ScreenLayout>
  );
};

export default TemplateDetail;
