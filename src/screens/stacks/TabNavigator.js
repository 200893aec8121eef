import {StyleSheet} from 'react-native';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../components/common/icon';
import {GraphButton} from '../../components/header/graph_button';
import {useTheme} from '../../theme/theme';
import {AgendaScreen} from '../agenda/Agenda';
import {JournalsScreen} from '../journals/Journals';
import {PagesScreen} from '../pages/Pages';
import {SearchScreen} from '../search/Search';
import {SettingsScreen} from '../settings/Settings';
import {HEADER_OPTIONS} from './header_options';
import {renderTabLayout} from './screen_layouts';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  {name: 'Journals', icon: 'journals', getComponent: () => JournalsScreen},
  {name: 'Pages', icon: 'pages', getComponent: () => PagesScreen},
  {name: 'Agenda', icon: 'agenda', getComponent: () => AgendaScreen},
  {name: 'Search', icon: 'search', getComponent: () => SearchScreen},
  {name: 'Settings', icon: 'settings', getComponent: () => SettingsScreen},
];

export function TabNavigator() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={{
        ...HEADER_OPTIONS,
        headerLeft: () => <GraphButton />,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {TABS.map(({name, icon, getComponent}) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({focused}) => (
              <Icon name={icon} size={24} color={focused ? 'accentText' : 'secondaryText'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
});
