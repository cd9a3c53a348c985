import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AssetPickerField from '@components/Assets/AssetPickerField';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SelectField from '@components/Forms/SelectField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {MAX_LABEL_COUNT} from '@constants/limits';
import {useLookup} from '@providers/LookupProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {buildRecordOptions} from '@utils/text';
import SheetOptionsSection from './SheetOptionsSection';

/** Takes an optional `assetIds` parameter. */
const PrintLabels = ({route}) => {
  const {t} = useTranslation();
  const sites = useLookup('site');
  const {exportFile, isExporting} = useFileExport();
  const initialIds = route.params?.assetIds;
  // `all`, `selection` or the id of a site.
  const [scope, setScope] = useState(initialIds ? 'selection' : 'all');
  const [assetIds, setAssetIds] = useState(initialIds ?? []);
  const [options, setOptions] = useState({size: 'standard', startPosition: 1});
  const site = sites.byId[scope];
  const isSelection = scope === 'selection';

  const exportLabels = () =>
    exportFile({
      url: '/assets/labels.pdf',
      fileName: `kitproof-labels-${site?.name ?? scope}.pdf`,
      ...(isSelection
        ? {data: {...options, assetIds}}
        : {params: {...options, siteId: site?.id}}),
    });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('labels.title')} />}
      footer={
        <ActionButton
          icon="printer-outline"
          label={t('labels.submit')}
          disabledReason={
            isSelection && assetIds.length === 0 && t('labels.noAssets')
          }
          isLoading={isExporting}
          onPress={exportLabels}
        />
      }>
      <ScrollContent>
        <Card>
          <SelectField
            label={t('labels.scope')}
            options={[
              {value: 'all', label: t('labels.allAssets')},
              {value: 'selection', label: t('labels.selection')},
              ...(sites.list.length > 1 ? buildRecordOptions(sites.list) : []),
            ]}
            value={scope}
            onChange={setScope}
          />
          {isSelection && (
            <AssetPickerField
              value={assetIds}
              maxCount={MAX_LABEL_COUNT}
              onChange={setAssetIds}
            />
          )}
        </Card>
        <SheetOptionsSection options={options} onChange={setOptions} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PrintLabels;
