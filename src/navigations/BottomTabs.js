import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useRouteTable} from './RouteTableContext';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const BottomTabs = () => {
  const isTablet = useIsTablet();
  const tabRoutes = useRouteTable().filter(route => route.tab);
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}>
      {tabRoutes.map(({name, getComponent, tab}) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{iconName: tab.icon}}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default BottomTabs;
