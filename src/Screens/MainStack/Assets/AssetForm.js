import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import AssetEditor from './Form/AssetEditor';

const AssetForm = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const asset = useLocalRecord('asset', id);
  const title = t(id ? 'assetForm.editTitle' : 'assetForm.addTitle');
  if (id && !asset) {
    return <PendingScreen title={title} isMissing={asset === null} />;
  }
  return (
    <AssetEditor
      key={id}
      title={title}
      asset={asset}
      barcode={route.params?.barcode}
    />
  );
};

export default AssetForm;
