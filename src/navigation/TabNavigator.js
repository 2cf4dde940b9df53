import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SuspensionLayout } from '../components/Safety/SuspensionLayout';
import { useAuth } from '../context/AuthContext';
import { TabBar } from './TabBar';
import { tabsByRole } from './tabs';

const Tab = createBottomTabNavigator();
const screenOptions = { headerShown: false };

export function TabNavigator() {
  const { activeRole } = useAuth();
  const tabs = tabsByRole[activeRole];

  return (
    <SuspensionLayout>
      <Tab.Navigator
        screenOptions={screenOptions}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs
          .filter((tab) => tab.component)
          .map(({ name, component }) => (
            <Tab.Screen key={name} name={name} component={component} />
          ))}
      </Tab.Navigator>
    </SuspensionLayout>
  );
}
