import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {Cell} from '../../components/cells/cell';
import {CellGroup} from '../../components/cells/cell_group';
import {Icon} from '../../components/common/icon';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {SectionLabel} from '../../components/common/section_label';
import {Text} from '../../components/common/text';
import {TextField} from '../../components/common/text_field';
import {HeaderTextButton} from '../../components/header/header_text_button';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {useConfigUpdate} from '../../components/settings/use_config_update';
import {getFileExtension} from '../../format/file_names';
import {
  findJournalPatternError,
  formatJournalFileName,
  STANDARD_JOURNAL_PATTERNS,
} from '../../format/journal_dates';

export const JournalFileNameScreen = observer(function JournalFileNameScreen({navigation}) {
  const {clock} = useApp();
  const {config} = useGraph();
  const updateConfig = useConfigUpdate();
  const [text, setText] = useState(config.journalFileNameFormat);
  const [saveError, setSaveError] = useState(null);
  const pattern = text.trim();
  const patternError = findJournalPatternError(pattern);

  const formatExample = examplePattern =>
    formatJournalFileName(clock.today, examplePattern) + getFileExtension(config.preferredFormat);

  const savePattern = async () => {
    const isChanged = pattern !== config.journalFileNameFormat;
    const error = isChanged ? await updateConfig('journal/file-name-format', pattern) : null;
    setSaveError(error);
    if (!error) {
      navigation.goBack();
    }
  };

  useHeaderRight(
    <HeaderTextButton label="Save" isDisabled={Boolean(patternError)} onPress={savePattern} />,
  );

  return (
    <ScrollScreen>
      <TextField
        label="Pattern"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={patternError ?? saveError}
        hint={patternError ? null : `Today’s journal: ${formatExample(pattern)}`}
        onChangeText={setText}
      />
      <SectionLabel title="Recommended" />
      <CellGroup>
        {STANDARD_JOURNAL_PATTERNS.map(standardPattern => (
          <Cell
            key={standardPattern}
            title={standardPattern}
            subtitle={formatExample(standardPattern)}
            trailing={
              standardPattern === pattern && <Icon name="check" size={20} color="accentText" />
            }
            onPress={() => setText(standardPattern)}
          />
        ))}
      </CellGroup>
      <Text variant="metadata" color="secondaryText" style={styles.note}>
        Use yyyy for the year, MM for the month and dd for the day. The pattern names new journals;
        existing ones keep their names. With a pattern of your own, each new journal starts with a
        title line that holds its date, so that Logseq still recognizes it.
      </Text>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  note: {marginTop: 12},
});
