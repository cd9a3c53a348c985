import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {listInspectionChoices} from '@domain/inspectionChoices';
import {useLookup} from '@providers/LookupProvider';
import {listInspectionDrafts} from '@sync/queries/inspections';
import {describeInterval} from '@utils/describeSchedule';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';
import StartInspectionButton from './StartInspectionButton';

/** Opens the inspection that `asset` needs, and asks only if it needs several. */
const StartRequiredInspectionButton = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const templatesById = useLookup('template').byId;
  const {restrictions} = useRestrictions(asset);
  const drafts = useLocalQuery(listInspectionDrafts) ?? [];
  const assetId = asset.id;
  const choices = listInspectionChoices(asset, {
    restrictions,
    startedTemplateIds: drafts
      .filter(draft => draft.assetId === assetId)
      .map(draft => draft.checklist.templateId),
  });
  if (choices.length === 1) {
    const [{templateId}] = choices;
    return <StartInspectionButton assetId={assetId} templateId={templateId} />;
  }

  const buildAction = ({templateId, schedule, isStarted}) => ({
    icon: isStarted ? 'progress-pencil' : 'clipboard-check-outline',
    label: templatesById[templateId]?.name ?? t('schedules.unnamed'),
    hint: joinDetails(
      schedule
        ? describeInterval(schedule, asset.meterUnit)
        : t('requirements.oneOff.title'),
      isStarted && t('inspectionChoice.started'),
    ),
    onPress: () =>
      navigation.navigate(ROUTES.RUN_INSPECTION, {assetId, templateId}),
  });
  return (
    <>
      <ActionButton
        label={t('assetDetail.startCheck')}
        onPress={sheet.openSheet}
      />
      <MenuSheet
        {...sheet.props}
        title={t('inspectionChoice.title')}
        actions={choices.map(buildAction)}
      />
    </>
  );
};

export default StartRequiredInspectionButton;
