import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {listTemplateDrafts} from '@sync/queries/templates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {TEMPLATE_ROUTES} from './routeNames';
import {getTemplateDraftKey} from './templateDraft';

/** One banner for each template draft on this device. */
const UnsavedTemplates = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Edits to a stored draft notify no query, so a change of focus runs this one again.
  const drafts = useLocalQuery(listTemplateDrafts, useIsFocused()) ?? [];
  return drafts.map(({name, routeParams}) => (
    <Banner
      key={getTemplateDraftKey(routeParams)}
      icon="history"
      title={name || t('templateEditor.newTitle')}
      message={t('templates.unsaved')}
      action={{
        label: t('common.continue'),
        onPress: () => navigation.navigate(TEMPLATE_ROUTES.EDITOR, routeParams),
      }}
    />
  ));
};

export default UnsavedTemplates;
