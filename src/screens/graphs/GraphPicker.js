import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useApp} from '../../components/app_context';
import {Button} from '../../components/common/button';
import {Icon} from '../../components/common/icon';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {SectionLabel} from '../../components/common/section_label';
import {Text} from '../../components/common/text';
import {AppMark} from '../../components/graphs/app_mark';
import {GraphList} from '../../components/graphs/graph_list';
import {NewGraphForm} from '../../components/graphs/new_graph_form';
import {createThemedStyles} from '../../theme/theme';
import {formatCount} from '../../utils/format_count';

function describeGraphs({hasScanError, names}) {
  if (hasScanError) {
    return 'The app’s folder could not be read. Tap Rescan to try again.';
  }
  if (names.length === 0) {
    return "No graphs yet — create one, or copy a graph folder into the app's folder in Files.";
  }
  return 'Open a graph, or create a new one.';
}

/** The first screen, shown until a graph is open. */
export const GraphPickerScreen = observer(function GraphPickerScreen() {
  const app = useApp();
  const {graphs} = app;
  const styles = useStyles();

  const rescanGraphs = async () => {
    await graphs.rescan();
    if (!graphs.hasScanError) {
      app.notices.show({message: `${formatCount(graphs.names.length, 'graph')} found`});
    }
  };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScrollScreen contentStyle={styles.content}>
        <View style={styles.introduction}>
          <AppMark />
          <Text variant="pageTitle" role="heading" style={styles.title}>
            Larch
          </Text>
          <Text color={graphs.hasScanError ? 'danger' : 'secondaryText'} style={styles.message}>
            {describeGraphs(graphs)}
          </Text>
        </View>
        {graphs.names.length > 0 && (
          <View style={styles.graphs}>
            <SectionLabel title="Your graphs" style={styles.firstLabel} />
            <GraphList onSelect={app.openGraph} />
            <Text variant="listTitle" role="heading" style={styles.formTitle}>
              New graph
            </Text>
          </View>
        )}
        <NewGraphForm />
        <Button
          variant="text"
          icon="refresh"
          label="Rescan"
          onPress={rescanGraphs}
          style={styles.rescan}
        />
        <View style={styles.footer}>
          <Icon name="lock" size={14} color="secondaryText" />
          <Text variant="metadata" color="secondaryText" style={styles.footerText}>
            Your notes stay on this device.
          </Text>
        </View>
      </ScrollScreen>
    </SafeAreaView>
  );
});

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {maxWidth: 440, paddingHorizontal: 24},
  introduction: {alignItems: 'center', paddingTop: 56, paddingBottom: 36},
  title: {marginTop: 14, marginBottom: 8},
  message: {textAlign: 'center'},
  graphs: {marginBottom: 8},
  firstLabel: {paddingTop: 0},
  formTitle: {marginTop: 28},
  rescan: {marginTop: 6},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 'auto',
    paddingTop: 24,
  },
  footerText: {flexShrink: 1},
}));
