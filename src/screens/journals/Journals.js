import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../../components/app_context';
import {OutlineList} from '../../components/blocks/outline_list';
import {useEditingHeader} from '../../components/blocks/use_editing_header';
import {EmptyState} from '../../components/common/empty_state';
import {IconButton} from '../../components/common/icon_button';
import {useShowSheet} from '../../components/hooks/use_show_sheet';
import {DayHeader} from './DayHeader';

const WELCOME_ROWS = [{key: 'welcome'}];

function isGraphEmpty({index, journals}) {
  const openDocument = journals.days[0]?.openDocument;
  return (
    index.isComplete &&
    index.pageCount === 0 &&
    openDocument?.state === 'ready' &&
    openDocument.document.blocks.length === 0
  );
}

/** Today's journal, followed by earlier days as the user scrolls. */
export const JournalsScreen = observer(function JournalsScreen() {
  const graph = useGraph();
  const {journals, editor} = graph;
  const navigation = useNavigation();
  const showSheet = useShowSheet();

  useEditingHeader(() => (
    <>
      <IconButton icon="calendar" label="Go to date" onPress={() => showSheet('calendar')} />
      <IconButton
        icon="compose"
        label="Quick capture"
        onPress={() => navigation.navigate('Capture')}
      />
    </>
  ));

  const sections = journals.days.map(({date, openDocument}, index) => ({
    key: date,
    openDocument,
    header: <DayHeader date={date} isFirst={index === 0} />,
  }));

  return (
    <OutlineList
      sections={sections}
      trailingRows={isGraphEmpty(graph) ? WELCOME_ROWS : undefined}
      renderTrailingRow={() => (
        <EmptyState
          icon="journals"
          title="A fresh page every day"
          message="Write what is on your mind, with [[ to link a page and / for tasks and dates."
          actionLabel="Start writing"
          onAction={() => editor.addBlock(journals.days[0].openDocument)}
        />
      )}
      onEndReached={() => journals.loadEarlierDays()}
    />
  );
});
