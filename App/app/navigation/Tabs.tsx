import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type BottomTabScreenProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';

import { ErrorBoundary, PlacementContext, Segments } from '@app/components';

import { useAllowedTabs } from './access';
import { SECTIONS, type Tab } from './registry';
import type { TabParams } from './types';

const Bottom = createBottomTabNavigator<TabParams>();

/** Shell draws the bar. */
const noBar = () => null;

export function Tabs() {
  return (
    <Bottom.Navigator
      tabBar={noBar}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {useAllowedTabs().map(tab => (
        <Bottom.Screen key={tab.name} name={tab.name}>
          {props => <TabScreen {...props} tab={tab} />}
        </Bottom.Screen>
      ))}
    </Bottom.Navigator>
  );
}

function TabScreen({
  tab,
  route,
  navigation,
}: Pick<BottomTabScreenProps<TabParams>, 'route' | 'navigation'> & {
  tab: Tab;
}) {
  const options = tab.sections.map(label => ({
    label,
    value: label.toLowerCase(),
  }));
  const hasSections = options.length > 1;
  const asked = route.params?.section;
  // Choosing a tab names no section, so it reopens where it was left.
  const [last, setLast] = useState(tab.sections[0]);
  const current = options.find(({ value }) => value === asked)?.label ?? last;
  const section = current.toLowerCase();
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index]?.key === route.key,
  );
  const Section = SECTIONS[current];

  useEffect(() => {
    setLast(current);
    if (hasSections && asked !== section) navigation.setParams({ section });
  }, [hasSections, asked, current, section, navigation]);

  const switcher = hasSections && (
    <Segments
      label={tab.name}
      options={options}
      value={section}
      onChange={next => navigation.setParams({ section: next })}
    />
  );
  return (
    <View style={isShown ? styles.shown : styles.hidden}>
      <PlacementContext value={{ tab: { title: tab.name, switcher } }}>
        <ErrorBoundary key={section}>
          <Section />
        </ErrorBoundary>
      </PlacementContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // A browser would otherwise let the Tab key reach the tabs underneath.
  hidden: { display: 'none' },
});
