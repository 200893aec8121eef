import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BackButton} from '../../components/header/back_button';
import {CaptureScreen} from '../capture/Capture';
import {NewGraphScreen} from '../graphs/NewGraph';
import {PageHistoryScreen} from '../history/PageHistory';
import {PageVersionScreen} from '../history/PageVersion';
import {RecentlyDeletedScreen} from '../history/RecentlyDeleted';
import {MediaViewerScreen} from '../media/MediaViewer';
import {MoveToPageScreen} from '../page/MoveToPage';
import {PageScreen} from '../page/Page';
import {NewPageScreen} from '../pages/NewPage';
import {RenamePageScreen} from '../pages/RenamePage';
import {CompareCopyScreen} from '../problems/CompareCopy';
import {ProblemsScreen} from '../problems/Problems';
import {QueryBuilderScreen} from '../query/QueryBuilder';
import {AboutScreen} from '../settings/About';
import {JournalFileNameScreen} from '../settings/JournalFileName';
import {HEADER_OPTIONS} from './header_options';
import {renderModalLayout, renderScreenLayout} from './screen_layouts';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// With Metro's inline requires, `getComponent` defers a screen's modules until it opens.
const PUSHED_SCREENS = [
  {name: 'Page', title: '', getComponent: () => PageScreen},
  {name: 'PageHistory', title: 'Page history', getComponent: () => PageHistoryScreen},
  {name: 'PageVersion', title: 'Version', getComponent: () => PageVersionScreen},
  {name: 'RecentlyDeleted', title: 'Recently deleted', getComponent: () => RecentlyDeletedScreen},
  {name: 'Problems', title: 'Files with problems', getComponent: () => ProblemsScreen},
  {name: 'CompareCopy', title: 'Compare', getComponent: () => CompareCopyScreen},
  {name: 'MediaViewer', title: '', getComponent: () => MediaViewerScreen},
  {name: 'About', title: 'About Larch', getComponent: () => AboutScreen},
];

const MODAL_SCREENS = [
  {name: 'Capture', title: 'New note', getComponent: () => CaptureScreen},
  {name: 'NewPage', title: 'New page', getComponent: () => NewPageScreen},
  {name: 'RenamePage', title: 'Rename page', getComponent: () => RenamePageScreen},
  {name: 'MoveToPage', title: 'Move to page', getComponent: () => MoveToPageScreen},
  {name: 'QueryBuilder', title: 'Query', getComponent: () => QueryBuilderScreen},
  {name: 'NewGraph', title: 'New graph', getComponent: () => NewGraphScreen},
  {name: 'JournalFileName', title: 'Journal file name', getComponent: () => JournalFileNameScreen},
];

const PUSHED_OPTIONS = {headerLeft: () => <BackButton />};
const MODAL_OPTIONS = {presentation: 'modal', headerLeft: () => <BackButton isModal />};

function renderScreen({name, title, getComponent}) {
  return <Stack.Screen key={name} name={name} getComponent={getComponent} options={{title}} />;
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{...HEADER_OPTIONS, headerBackVisible: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{headerShown: false}} />
      <Stack.Group screenOptions={PUSHED_OPTIONS} screenLayout={renderScreenLayout}>
        {PUSHED_SCREENS.map(renderScreen)}
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS} screenLayout={renderModalLayout}>
        {MODAL_SCREENS.map(renderScreen)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
