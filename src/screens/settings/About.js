import {StyleSheet, View} from 'react-native';
import {useGraph, useServices} from '../../components/app_context';
import {Cell} from '../../components/cells/cell';
import {CellGroup} from '../../components/cells/cell_group';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {Text} from '../../components/common/text';
import {AppMark} from '../../components/graphs/app_mark';

export function AboutScreen() {
  const {appInfo} = useServices();
  const graph = useGraph();
  return (
    <ScrollScreen>
      <View style={styles.introduction}>
        <AppMark size={72} />
        <Text variant="pageTitle" role="heading" style={styles.title}>
          Larch
        </Text>
        <Text variant="metadata" color="secondaryText">
          Version {appInfo.version}
        </Text>
      </View>
      <CellGroup>
        <Cell
          icon="lock"
          title="No data is collected"
          subtitle="Larch has no account, server, analytics or advertising, and never uploads your graph. It goes online only when you tap a YouTube or Vimeo video."
        />
        <Cell
          icon="graph"
          title="Your notes are plain files"
          subtitle={`Find this graph in your file manager under ${appInfo.graphsLocation} › ${graph.name}.`}
        />
        <Cell
          icon="warning"
          title="Uninstalling removes your graphs"
          subtitle="Copy or sync your graph folders somewhere else before you uninstall Larch."
        />
      </CellGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', paddingTop: 24, paddingBottom: 28},
  title: {marginTop: 12},
});
