import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SectionCard from '@components/Cards/SectionCard';
import DifferenceList from './DifferenceList';
import {IMPORT_KINDS} from './importKinds';

const PreviewList = ({flow: {kind, result}}) => {
  const {t} = useTranslation();
  const {PreviewRow} = IMPORT_KINDS[kind];
  return (
    <SectionCard
      title={t('imports.preview')}
      caption={t('imports.shownCount', {
        shown: result.preview.length,
        total:
          result.createdCount + result.updatedCount + result.unchangedCount,
      })}>
      {result.preview.map((item, index) => (
        <View key={index}>
          <PreviewRow item={item} />
          {item.differences.length > 0 && (
            <DifferenceList differences={item.differences} />
          )}
        </View>
      ))}
    </SectionCard>
  );
};

export default PreviewList;
