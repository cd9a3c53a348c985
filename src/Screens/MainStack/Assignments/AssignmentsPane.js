import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import HeaderLink from '@components/Header/HeaderLink';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {ROUTES} from '@constants/routeNames';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {INSPECTION_REVIEW_ROUTE} from '@screens/MainStack/Inspections/routeNames';
import RoundButton from '@screens/MainStack/Rounds/RoundButton';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import {useRouteFilters} from '@utils/Hooks/useRouteFilters';
import InspectionList from './InspectionList';
import OpenAssignmentList from './OpenAssignmentList';
import ScopeChips from './ScopeChips';
import {useAssignmentCounts} from './useAssignments';

const COUNTED_PERIODS = ['overdue', 'today'];
const PERIODS = [...COUNTED_PERIODS, 'upcoming'];

const SupervisorActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeaderLink
        label={t('assignmentList.toReview')}
        onPress={() => navigation.navigate(INSPECTION_REVIEW_ROUTE)}
      />
      <IconButton
        icon="plus"
        color="link"
        label={t('routes.AssignmentForm')}
        onPress={() => navigation.navigate(ROUTES.ASSIGNMENT_FORM)}
      />
    </>
  );
};

const AssignmentsPane = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const {setParams} = useNavigation();
  const {params = {}} = useRoute();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const [filters, setFilters] = useRouteFilters();

  const scope = isSupervisor ? (params.scope ?? 'everyone') : 'mine';
  const scopeFilters = {
    assignee: scope === 'mine' ? buildAssigneeFilter(user) : undefined,
    isUnassigned: scope === 'unassigned',
  };
  // Done has no search field, so a search left in another tab must not hide the overdue count there.
  const visibleFilters = params.tab === 'done' ? {} : filters;
  const counts = useAssignmentCounts({...visibleFilters, ...scopeFilters});
  const tabs = [
    ...(scopeFilters.isUnassigned ? ['all'] : []),
    ...PERIODS,
    'done',
  ];
  // Until the user chooses a tab, the most urgent one that has assignments is shown.
  const tab = tabs.includes(params.tab)
    ? params.tab
    : (PERIODS.find(period => counts?.[period] > 0) ?? 'today');
  const setScope = newScope => setParams({scope: newScope});

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="none"
          title={t('routes.Assignments')}
          actions={isSupervisor && <SupervisorActions />}>
          <UnderlineTabs
            value={tab}
            onChange={newTab => setParams({tab: newTab})}
            tabs={tabs.map(value => ({
              value,
              label: t(`assignmentList.tabs.${value}`),
              count: COUNTED_PERIODS.includes(value)
                ? counts?.[value]
                : undefined,
            }))}
          />
        </ScreenHeader>
      }
      floatingButton={<RoundButton />}>
      {tab === 'done' ? (
        <InspectionList
          userId={scope === 'mine' ? user.id : undefined}
          scopeChips={
            isSupervisor && (
              <ScopeChips
                scopes={['mine', 'everyone']}
                value={scope === 'mine' ? 'mine' : 'everyone'}
                onChange={setScope}
              />
            )
          }
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ) : (
        <OpenAssignmentList
          period={tab === 'all' ? undefined : tab}
          count={counts?.[tab === 'all' ? 'total' : tab]}
          scopeFilters={scopeFilters}
          filters={filters}
          onChangeFilters={setFilters}
          scopeChips={
            isSupervisor && (
              <ScopeChips
                scopes={['mine', 'everyone', 'unassigned']}
                value={scope}
                onChange={setScope}
              />
            )
          }
          selectedId={selectedId}
          onSelect={onSelect}
        />
      )}
    </ScreenLayout>
  );
};

export default AssignmentsPane;
