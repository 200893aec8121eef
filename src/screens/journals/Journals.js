import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../../components/app_context';
import {OutlineList} from '../../components/blocks/outline_list';
import {useEditingHeader} from '../../components/blocks/use_editing_header';
import {IconButton} from '../../components/common/icon_button';
import {useShowSheet} from '../../components/hooks/use_show_sheet';
import {DayHeader} from './DayHeader';

/** Today's journal, followed by earlier days as the user scrolls. */
export const JournalsScreen = observer(function JournalsScreen() {
  const {journals} = useGraph();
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

  return <OutlineList sections={sections} onEndReached={() => journals.loadEarlierDays()} />;
});
