import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useLookup} from '@providers/LookupProvider';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import InspectionFlow from './InspectionFlow';

const RunInspection = ({route}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', route.params.assetId);
  const site = useLookup('site').byId[asset?.siteId];
  const template = useLookup('template').byId[asset?.templateId];
  if (!site || !template) {
    return (
      <PendingScreen
        title={t('inspectionDetail.title')}
        isMissing={asset === null}
      />
    );
  }
  const {id: templateId, version, name, items} = template;
  return (
    <InspectionFlow
      asset={asset}
      site={site}
      checklist={{templateId, version, name, items}}
    />
  );
};

export default RunInspection;
