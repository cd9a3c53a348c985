import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {TEMPLATE_ROUTES} from './routeNames';
import TemplateDetail from './TemplateDetail';
import TemplateList from './TemplateList';

const Templates = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={TemplateList}
      DetailPane={TemplateDetail}
      detailRoute={TEMPLATE_ROUTES.DETAIL}
      placeholder={{
        icon: 'format-list-checks',
        title: t('templates.select'),
        message: t('templates.selectHint'),
      }}
    />
  );
};

export default Templates;
