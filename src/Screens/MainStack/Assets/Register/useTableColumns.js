import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useFontScale} from '@components/Text/useFontScale';
import {GUTTER, RAIL_WIDTH, TOUCH_TARGET} from '@constants/sizing';
import {useHasRole} from '@providers/AccountContext';
import {useFeatureUsage} from '@utils/Hooks/useFeatureUsage';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

/** A narrow table omits columns from the end. `minWidth` is for 100% text. */
const COLUMNS = [
  {key: 'tag', minWidth: 92, flexGrow: 1},
  {key: 'name', minWidth: 160, flexGrow: 5},
  {key: 'state', minWidth: 122, flexGrow: 0},
  {key: 'placement', minWidth: 130, flexGrow: 6},
  {key: 'holder', minWidth: 112, flexGrow: 1},
  {key: 'status', minWidth: 112, flexGrow: 1},
  {key: 'nextCheck', minWidth: 118, flexGrow: 1},
  {key: 'certificate', minWidth: 118, flexGrow: 1},
];
const MIN_COLUMN_COUNT = 4;

const fitColumns = (columns, tableWidth, fontScale) => {
  const fittedColumns = [];
  let remainingWidth = tableWidth;
  for (const {key, minWidth, flexGrow} of columns) {
    const width = minWidth * fontScale;
    remainingWidth -= width;
    if (remainingWidth >= 0) {
      fittedColumns.push({key, style: {width, flexGrow}});
    }
  }
  return fittedColumns;
};

/** Returns the `{key, style}` of the `columns` that fit, or null if no table fits, and the user's `sortKeys`. */
export const useTableColumns = () => {
  const isTablet = useIsTablet();
  const isSupervisor = useHasRole('supervisor');
  const fontScale = useFontScale();
  const tableWidth =
    useWindowDimensions().width - RAIL_WIDTH - 2 * GUTTER - TOUCH_TARGET;
  const {usesCertificates} = useFeatureUsage();

  return useMemo(() => {
    const omittedKeys = [
      isSupervisor ? 'status' : 'holder',
      !usesCertificates && 'certificate',
    ];
    const userColumns = COLUMNS.filter(({key}) => !omittedKeys.includes(key));
    const columns = fitColumns(userColumns, tableWidth, fontScale);
    return {
      columns: isTablet && columns.length >= MIN_COLUMN_COUNT ? columns : null,
      sortKeys: userColumns.map(({key}) => key).filter(key => key !== 'status'),
    };
  }, [fontScale, isSupervisor, isTablet, tableWidth, usesCertificates]);
};
