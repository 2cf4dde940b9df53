import { View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { useUnreadMessageCount } from '../hooks/useConversations';
import { Routes } from './routeNames';
import { TabBarItem } from './TabBarItem';

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const badgeCounts = { [Routes.Chats]: useUnreadMessageCount() };

  function openTab(name) {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (route) {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    }
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <TabBarItem
          key={tab.name}
          tab={tab}
          isSelected={tab.name === state.routes[state.index].name}
          badgeCount={badgeCounts[tab.name]}
          onPress={() => openTab(tab.name)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
