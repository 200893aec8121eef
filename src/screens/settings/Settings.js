import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp} from '../../components/app_context';
import {Cell} from '../../components/cells/cell';
import {CellGroup} from '../../components/cells/cell_group';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {SectionLabel} from '../../components/common/section_label';
import {SegmentedControl} from '../../components/common/segmented_control';
import {GraphSettings} from '../../components/settings/graph_settings';
import {MaintenanceSettings} from '../../components/settings/maintenance_settings';

const THEME_OPTIONS = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
  {value: 'system', label: 'System'},
];

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {settings} = useApp();
  return (
    <ScrollScreen contentStyle={styles.content}>
      <SectionLabel title="Theme" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={settings.setTheme}
      />
      <SectionLabel title="Graph" />
      <GraphSettings />
      <SectionLabel title="Maintenance" />
      <MaintenanceSettings />
      <CellGroup style={styles.about}>
        <Cell
          icon="info"
          title="About Larch"
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </CellGroup>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  about: {marginTop: 18},
});
