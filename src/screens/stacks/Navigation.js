import {useMemo} from 'react';
import {NavigationContainer} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {SheetProvider} from 'react-native-actions-sheet';
import {GraphContext, useApp} from '../../components/app_context';
import {DeepLinkHandler} from '../../components/capture/deep_link_handler';
import {ConflictPrompt} from '../../components/documents/conflict_prompt';
import {NoticeBar} from '../../components/notice_bar';
import {createNavigationTheme} from '../../theme/library_themes';
import {useTheme} from '../../theme/theme';
import {GraphPickerScreen} from '../graphs/GraphPicker';
import {RootStack} from './RootStack';

/** Shows the open graph, or the picker before there is one. Each graph starts on a new stack. */
export const Navigation = observer(function Navigation() {
  const {graph} = useApp();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <GraphContext key={graph?.name} value={graph}>
      <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
        <SheetProvider>
          {graph ? <RootStack /> : <GraphPickerScreen />}
          {graph && <ConflictPrompt />}
          <DeepLinkHandler />
        </SheetProvider>
      </NavigationContainer>
      <NoticeBar />
    </GraphContext>
  );
});
