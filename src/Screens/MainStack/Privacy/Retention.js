import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateOrganisationMutation} from '@api/organisationApi';
import {useGetRetentionPreviewQuery} from '@api/privacyApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import ErrorState from '@components/States/ErrorState';
import PendingScreen from '@components/States/PendingScreen';
import Skeleton from '@components/States/Skeleton';
import {useLookup} from '@providers/LookupProvider';
import {useSheet} from '@utils/Hooks/useSheet';
import ExplanationCard from './ExplanationCard';
import RetentionPreviewCard from './RetentionPreviewCard';

const MAX_RETENTION_YEARS = 50;
const YEAR_COUNTS = Array.from(
  {length: MAX_RETENTION_YEARS},
  (_value, index) => index + 1,
);
const EXEMPTION_ICONS = {
  open: 'progress-clock',
  latest: 'clipboard-check-outline',
};

const RetentionEditor = ({storedYears}) => {
  const {t} = useTranslation();
  const [initialYears] = useState(storedYears);
  const [years, setYears] = useState(storedYears);
  const {
    currentData: preview,
    error,
    refetch,
  } = useGetRetentionPreviewQuery(years);
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const confirmSheet = useSheet();
  const closeForm = useCloseForm();
  const period = t('retention.years', {count: years});
  // Another Admin may have lengthened the period since this screen opened.
  const isShorter = years < Math.max(initialYears, storedYears);
  const disabledReason =
    (years === initialYears && t('retention.unchanged')) ||
    (isShorter && !preview && t('retention.previewNeeded'));

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('retention.title')} />}
      footer={
        <ActionButton
          label={t('common.save')}
          disabledReason={disabledReason}
          onPress={confirmSheet.openSheet}
        />
      }>
      <ScrollContent>
        <Card>
          <SelectField
            label={t('retention.label')}
            hint={t('retention.hint')}
            options={YEAR_COUNTS.map(count => ({
              value: count,
              label: t('retention.years', {count}),
            }))}
            value={years}
            onChange={setYears}
          />
        </Card>
        {preview && <RetentionPreviewCard preview={preview} />}
        {!preview && error && <ErrorState error={error} onRetry={refetch} />}
        {!preview && !error && <Skeleton rowCount={0} detailRowCount={3} />}
        <ExplanationCard
          translationKey="retention.exemptions"
          icons={EXEMPTION_ICONS}
        />
      </ScrollContent>
      <ConfirmSheet
        {...confirmSheet.props}
        isDestructive={isShorter}
        title={t('retention.confirmTitle', {period})}
        message={t(isShorter ? 'retention.shorter' : 'retention.longer')}
        confirmLabel={t('retention.confirm', {period})}
        onConfirm={() => updateOrganisation({retentionYears: years}).unwrap()}
        onConfirmed={() => closeForm(t('retention.current', {period}))}>
        {isShorter && preview && <RetentionPreviewCard preview={preview} />}
      </ConfirmSheet>
    </ScreenLayout>
  );
};

const Retention = () => {
  const {t} = useTranslation();
  const [organisation] = useLookup('organisation').list;
  return organisation ? (
    <RetentionEditor storedYears={organisation.retentionYears} />
  ) : (
    <PendingScreen title={t('retention.title')} />
  );
};

export default Retention;
