import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useMembers} from '@utils/Hooks/useMembers';
import {useToast} from '@providers/ToastProvider';
import {buildMetadataStatement, getMetadata} from '@sync/metadata';
import {countOpenAssignments, hasAssignees} from '@sync/queries/assignments';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const HIDDEN_METADATA_KEY = 'isSetupHidden';

/** A new Admin's first steps. Once they are all done, or the card is hidden, it does not return. */
const SetupCard = ({hasAssets}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const {database} = useSyncEngine();
  const {showError} = useToast();
  const isVisible = useLocalQuery(getMetadata, HIDDEN_METADATA_KEY) === null;
  const hasAnyAssignee = useLocalQuery(hasAssignees);
  const unassignedCount = useLocalQuery(countOpenAssignments, {
    isUnassigned: true,
  });
  // The form adds a one-off assignment, which would leave the recurring ones unassigned.
  const assignmentRoute =
    unassignedCount > 0
      ? {
          routeName: ROUTES.ASSIGNMENTS,
          routeParams: {scope: 'unassigned', tab: 'all', filters: {}},
        }
      : {routeName: ROUTES.ASSIGNMENT_FORM};
  const steps = [
    {
      name: 'site',
      routeName: ROUTES.SITES,
      isDone: useLookup('site').list.length > 0,
    },
    {name: 'assets', routeName: ROUTES.ASSETS, isDone: hasAssets},
    {
      name: 'team',
      routeName: ROUTES.USER_DIRECTORY,
      isDone: useMembers().length > 1,
    },
    {
      name: 'check',
      ...assignmentRoute,
      isDone: hasAnyAssignee,
      isDisabled: !hasAssets,
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  const isComplete = doneCount === steps.length;

  const hideCard = useCallback(
    () =>
      database
        .runStatement(...buildMetadataStatement(HIDDEN_METADATA_KEY, true))
        .catch(showError),
    [database, showError],
  );
  useEffect(() => {
    if (isComplete && isVisible) {
      hideCard();
    }
  }, [hideCard, isComplete, isVisible]);

  if (isComplete || !isVisible || hasAnyAssignee === undefined) {
    return null;
  }
  return (
    <SectionCard
      title={t('home.setup.title')}
      caption={t('home.setup.progress', {doneCount, stepCount: steps.length})}
      action={hasAssets && {label: t('home.setup.hide'), onPress: hideCard}}>
      {steps.map(({name, routeName, routeParams, isDone, isDisabled}) => (
        <ListRow
          key={name}
          leading={
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              color={isDone ? 'success' : 'secondaryText'}
            />
          }
          title={t(`home.setup.steps.${name}`)}
          subtitle={isDisabled && t('home.setup.needsAsset')}
          trailing={
            isDone ? (
              <AppText variant="secondary">{t('common.done')}</AppText>
            ) : undefined
          }
          onPress={
            isDone || isDisabled
              ? undefined
              : () => openRoute(routeName, routeParams)
          }
        />
      ))}
    </SectionCard>
  );
};

export default SetupCard;
