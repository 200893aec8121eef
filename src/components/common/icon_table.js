import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import BoldIcon from 'lucide-react-native/icons/bold';
import BracketsIcon from 'lucide-react-native/icons/brackets';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import ChevronsDownUpIcon from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDownIcon from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import CodeIcon from 'lucide-react-native/icons/code';
import CopyIcon from 'lucide-react-native/icons/copy';
import CopyPlusIcon from 'lucide-react-native/icons/copy-plus';
import CornerDownLeftIcon from 'lucide-react-native/icons/corner-down-left';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileCodeIcon from 'lucide-react-native/icons/file-code';
import FileIcon from 'lucide-react-native/icons/file';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FileXIcon from 'lucide-react-native/icons/file-x';
import FilesIcon from 'lucide-react-native/icons/files';
import FlagIcon from 'lucide-react-native/icons/flag';
import FolderIcon from 'lucide-react-native/icons/folder';
import GitMergeIcon from 'lucide-react-native/icons/git-merge';
import HashIcon from 'lucide-react-native/icons/hash';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import InfoIcon from 'lucide-react-native/icons/info';
import ItalicIcon from 'lucide-react-native/icons/italic';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import LayoutTemplateIcon from 'lucide-react-native/icons/layout-template';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import Link2Icon from 'lucide-react-native/icons/link-2';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import ListIcon from 'lucide-react-native/icons/list';
import ListIndentDecreaseIcon from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncreaseIcon from 'lucide-react-native/icons/list-indent-increase';
import LockIcon from 'lucide-react-native/icons/lock';
import MusicIcon from 'lucide-react-native/icons/music';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import ParenthesesIcon from 'lucide-react-native/icons/parentheses';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PinIcon from 'lucide-react-native/icons/pin';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import StarIcon from 'lucide-react-native/icons/star';
import Table2Icon from 'lucide-react-native/icons/table-2';
import TablePropertiesIcon from 'lucide-react-native/icons/table-properties';
import TextQuoteIcon from 'lucide-react-native/icons/text-quote';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import VideoIcon from 'lucide-react-native/icons/video';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';

/**
 * Maps an icon name to its SF Symbol (iOS) and its outline drawing (Android). A symbol must exist in
 * SF Symbols 4.2, the set of the minimum iOS version; a later one draws nothing there.
 */
export const ICONS = {
  add: {symbol: 'plus', Drawing: PlusIcon},
  agenda: {symbol: 'calendar.badge.clock', Drawing: CalendarCheckIcon},
  alert: {symbol: 'exclamationmark.circle', Drawing: CircleAlertIcon},
  audio: {symbol: 'music.note', Drawing: MusicIcon},
  back: {symbol: 'chevron.left', Drawing: ChevronLeftIcon},
  blockReference: {symbol: 'parentheses', Drawing: ParenthesesIcon},
  bold: {symbol: 'bold', Drawing: BoldIcon},
  brackets: {symbol: 'link.badge.plus', Drawing: BracketsIcon},
  calendar: {symbol: 'calendar', Drawing: CalendarDaysIcon},
  check: {symbol: 'checkmark', Drawing: CheckIcon},
  chevronDown: {symbol: 'chevron.down', Drawing: ChevronDownIcon},
  chevronLeft: {symbol: 'chevron.left', Drawing: ChevronLeftIcon},
  chevronRight: {symbol: 'chevron.right', Drawing: ChevronRightIcon},
  chevronUp: {symbol: 'chevron.up', Drawing: ChevronUpIcon},
  clear: {symbol: 'xmark.circle', Drawing: CircleXIcon},
  clock: {symbol: 'clock', Drawing: ClockIcon},
  close: {symbol: 'xmark', Drawing: XIcon},
  code: {symbol: 'chevron.left.forwardslash.chevron.right', Drawing: CodeIcon},
  collapse: {symbol: 'rectangle.compress.vertical', Drawing: ChevronsDownUpIcon},
  compose: {symbol: 'square.and.pencil', Drawing: SquarePenIcon},
  copy: {symbol: 'doc.on.doc', Drawing: CopyIcon},
  deadline: {symbol: 'flag', Drawing: FlagIcon},
  delete: {symbol: 'trash', Drawing: Trash2Icon},
  dismissKeyboard: {symbol: 'keyboard.chevron.compact.down', Drawing: KeyboardOffIcon},
  duplicate: {symbol: 'plus.square.on.square', Drawing: CopyPlusIcon},
  edit: {symbol: 'pencil', Drawing: PencilIcon},
  embed: {symbol: 'text.quote', Drawing: TextQuoteIcon},
  expand: {symbol: 'rectangle.expand.vertical', Drawing: ChevronsUpDownIcon},
  externalLink: {symbol: 'arrow.up.right.square', Drawing: ExternalLinkIcon},
  file: {symbol: 'doc', Drawing: FileIcon},
  fileFormat: {symbol: 'doc.badge.gearshape', Drawing: FileCodeIcon},
  filter: {symbol: 'line.3.horizontal.decrease', Drawing: ListFilterIcon},
  graph: {symbol: 'folder', Drawing: FolderIcon},
  history: {symbol: 'clock.arrow.circlepath', Drawing: HistoryIcon},
  image: {symbol: 'photo', Drawing: ImageIcon},
  indent: {symbol: 'increase.indent', Drawing: ListIndentIncreaseIcon},
  info: {symbol: 'info.circle', Drawing: InfoIcon},
  italic: {symbol: 'italic', Drawing: ItalicIcon},
  journals: {symbol: 'book.closed', Drawing: NotebookPenIcon},
  lineBreak: {symbol: 'return', Drawing: CornerDownLeftIcon},
  link: {symbol: 'link', Drawing: Link2Icon},
  list: {symbol: 'list.bullet', Drawing: ListIcon},
  lock: {symbol: 'lock', Drawing: LockIcon},
  merge: {symbol: 'arrow.triangle.merge', Drawing: GitMergeIcon},
  missingFile: {symbol: 'exclamationmark.triangle', Drawing: FileXIcon},
  more: {symbol: 'ellipsis', Drawing: EllipsisIcon},
  moveDown: {symbol: 'arrow.down', Drawing: ArrowDownIcon},
  moveToPage: {symbol: 'arrow.right.doc.on.clipboard', Drawing: FileInputIcon},
  moveUp: {symbol: 'arrow.up', Drawing: ArrowUpIcon},
  offline: {symbol: 'wifi.slash', Drawing: WifiOffIcon},
  outdent: {symbol: 'decrease.indent', Drawing: ListIndentDecreaseIcon},
  page: {symbol: 'doc.text', Drawing: FileTextIcon},
  pages: {symbol: 'doc.on.doc', Drawing: FilesIcon},
  pause: {symbol: 'pause.fill', Drawing: PauseIcon, isFilled: true},
  pin: {symbol: 'pin', Drawing: PinIcon},
  play: {symbol: 'play.fill', Drawing: PlayIcon, isFilled: true},
  priority: {symbol: 'exclamationmark.circle', Drawing: CircleAlertIcon},
  property: {symbol: 'list.bullet.rectangle', Drawing: TablePropertiesIcon},
  query: {symbol: 'line.3.horizontal.decrease', Drawing: ListFilterIcon},
  redo: {symbol: 'arrow.uturn.forward', Drawing: Redo2Icon},
  refresh: {symbol: 'arrow.triangle.2.circlepath', Drawing: RefreshCwIcon},
  repeat: {symbol: 'repeat', Drawing: RepeatIcon},
  schedule: {symbol: 'calendar', Drawing: CalendarIcon},
  search: {symbol: 'magnifyingglass', Drawing: SearchIcon},
  select: {symbol: 'checklist', Drawing: ListChecksIcon},
  settings: {symbol: 'gearshape', Drawing: SettingsIcon},
  skipBack: {symbol: 'gobackward.15', Drawing: RotateCcwIcon},
  skipForward: {symbol: 'goforward.15', Drawing: RotateCwIcon},
  sort: {symbol: 'arrow.up.arrow.down', Drawing: ArrowUpDownIcon},
  star: {symbol: 'star', Drawing: StarIcon},
  starFilled: {symbol: 'star.fill', Drawing: StarIcon, isFilled: true},
  table: {symbol: 'tablecells', Drawing: Table2Icon},
  tag: {symbol: 'number', Drawing: HashIcon},
  task: {symbol: 'checkmark.square', Drawing: SquareCheckIcon},
  template: {symbol: 'rectangle.3.group', Drawing: LayoutTemplateIcon},
  tip: {symbol: 'lightbulb', Drawing: LightbulbIcon},
  undo: {symbol: 'arrow.uturn.backward', Drawing: Undo2Icon},
  video: {symbol: 'video', Drawing: VideoIcon},
  warning: {symbol: 'exclamationmark.triangle', Drawing: TriangleAlertIcon},
  zoom: {symbol: 'plus.magnifyingglass', Drawing: ZoomInIcon},
};
