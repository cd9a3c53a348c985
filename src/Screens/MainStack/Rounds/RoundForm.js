import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssetCount} from '@components/Assets/useAssets';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import RadioListField from '@components/Forms/RadioListField';
import SelectField from '@components/Forms/SelectField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useTodayShift} from '@screens/MainStack/Shifts/useTodayShift';
import {listCategories} from '@sync/queries/assets';
import {buildAssigneeFilter, countAssignments} from '@sync/queries/assignments';
import {startRound} from '@sync/rounds';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';

const RoundForm = () => {
  const {t} = useTranslation();
  const {database} = useSyncEngine();
  const sites = useLookup('site').list;
  const defaultSite = useTodayShift()?.site ?? sites[0];
  const categories = useLocalQuery(listCategories) ?? [];
  const [isAssigned, setIsAssigned] = useState(false);
  const [siteId = defaultSite?.id, setSiteId] = useState();
  const [category, setCategory] = useState('');

  const counts = useLocalQuery(countAssignments, {
    assignee: buildAssigneeFilter(useCurrentUser()),
  });
  const dueCount = counts ? counts.overdue + counts.today : 0;
  const assetCount = useAssetCount({siteId, category}) ?? 0;
  const count = isAssigned ? dueCount : assetCount;
  const [submitForm, isSubmitting] = useAsyncAction(() =>
    startRound(database, isAssigned ? {isAssigned} : {siteId, category}),
  );

  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={t('round.start')} />}
      footer={
        <ActionButton
          label={t('round.begin', {count})}
          isLoading={isSubmitting}
          disabledReason={count === 0 && t('round.nothingToCheck')}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <RadioListField
            label={t('round.question')}
            options={[
              {value: false, label: t('round.site'), hint: t('round.siteHint')},
              {
                value: true,
                label: t('round.assigned'),
                hint: t('round.assignedHint', {count: dueCount}),
              },
            ]}
            value={isAssigned}
            onChange={setIsAssigned}
          />
        </Card>
        {!isAssigned && (
          <Card>
            <SelectField
              label={t('assetFields.site')}
              options={buildRecordOptions(sites)}
              value={siteId}
              onChange={setSiteId}
            />
            <SelectField
              label={t('assetFields.category')}
              options={[
                {value: '', label: t('round.allCategories')},
                ...categories.map(value => ({value, label: value})),
              ]}
              value={category}
              onChange={setCategory}
            />
          </Card>
        )}
        <Banner icon="qrcode-scan" message={t('round.explanation')} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default RoundForm;
