import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ReferencePhoto from '@components/Assets/ReferencePhoto';
import Card from '@components/Cards/Card';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import PhotoPair from './PhotoPair';
import SelectedAssetSummary from './SelectedAssetSummary';

/**
 * The captured photo beside the asset's first reference photo. Its name and readiness follow only
 * if `isSelected`, because they would be read as those of the item in the photo.
 */
const ComparisonCard = ({photoUri, asset, isSelected}) => {
  const {t} = useTranslation();
  const {photoKeys} = asset;
  const {readiness} = useRestrictions(asset);

  return (
    <Card isDanger={isSelected && readiness === 'blocked'}>
      <PhotoPair
        photoUri={photoUri}
        caption={t(
          photoKeys.length > 0 ? 'identify.onRecord' : 'identify.noPhoto',
        )}>
        <ReferencePhoto
          photoKeys={photoKeys}
          label={t('identify.viewReferences')}
          style={styles.reference}
        />
      </PhotoPair>
      {isSelected && <SelectedAssetSummary asset={asset} />}
    </Card>
  );
};

export default ComparisonCard;

const styles = StyleSheet.create({reference: {flex: 1}});
