import {useTranslation} from 'react-i18next';
import {useUpdateHrConnectionMutation} from '@api/hrApi';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import {useLookup} from '@providers/LookupProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import {buildRecordOptions} from '@utils/text';

const HrConnectionCard = ({connection, onReplace}) => {
  const {t} = useTranslation();
  const sites = useLookup('site');
  const siteSheet = useSheet();
  const [updateConnection] = useUpdateHrConnectionMutation();
  const [saveOptions] = useAsyncAction(changes =>
    updateConnection(changes).unwrap(),
  );

  return (
    <>
      <SectionCard title={t('hr.connection')}>
        <ListRow
          title={t(`hr.sources.${connection.source}.label`)}
          subtitle={connection.host}
          accessibilityHint={t('hr.replace')}
          onPress={onReplace}
        />
        <ListRow
          title={t('hr.defaultSite')}
          subtitle={sites.byId[connection.defaultSiteId]?.name}
          onPress={siteSheet.openSheet}
        />
        <SwitchRow
          label={t('hr.hourly')}
          value={connection.isHourly}
          onChange={isHourly => saveOptions({isHourly})}
        />
      </SectionCard>
      <OptionSheet
        {...siteSheet.props}
        title={t('hr.defaultSite')}
        options={buildRecordOptions(sites.list)}
        value={connection.defaultSiteId}
        onChange={defaultSiteId => saveOptions({defaultSiteId})}
      />
    </>
  );
};

export default HrConnectionCard;
