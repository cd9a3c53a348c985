import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {buildAssetRowProps} from './assetRowProps';

const PAGE_SIZE = 20;

const AssetIdRow = memo(({assetId, buildRowProps, onSelect, onRemove}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', assetId);
  return asset ? (
    <ListRow
      {...buildRowProps(asset)}
      trailing={
        onRemove && (
          <IconButton
            icon="close"
            size={22}
            color="secondaryText"
            label={t('assetPicker.remove', {name: asset.name})}
            onPress={() => onRemove(assetId)}
          />
        )
      }
      onPress={onSelect && (() => onSelect(assetId))}
    />
  ) : null;
});

/**
 * The rows of `assetIds`, one page at a time. `onSelect` and `onRemove` are optional and receive
 * an id; while they are stable, adding an id renders only its row.
 */
const AssetRowList = ({
  assetIds,
  buildRowProps = buildAssetRowProps,
  onSelect,
  onRemove,
}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const hiddenCount = assetIds.length - rowCount;
  return (
    <>
      {assetIds.slice(0, rowCount).map(assetId => (
        <AssetIdRow
          key={assetId}
          assetId={assetId}
          buildRowProps={buildRowProps}
          onSelect={onSelect}
          onRemove={onRemove}
        />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          label={t('assetPicker.showMore', {count: hiddenCount})}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};

export default AssetRowList;
