import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';

/** Imported one by one, because Metro would otherwise bundle the whole set. */
export const ICONS = {
  add: Plus,
  alert: CircleAlert,
  back: ChevronLeft,
  backUp: Upload,
  catalog: Library,
  check: Check,
  close: X,
  compare: Columns2,
  copy: Copy,
  delete: Trash2,
  drag: GripVertical,
  edit: Pencil,
  forward: ChevronRight,
  import: Download,
  info: Info,
  menu: Ellipsis,
  moveDown: ArrowDown,
  moveToBottom: ArrowDownToLine,
  moveToTop: ArrowUpToLine,
  moveUp: ArrowUp,
  mustDo: Pin,
  paste: ClipboardPaste,
  plans: Layers,
  remainder: ListTodo,
  remove: Minus,
  reports: FileText,
  sample: Sparkles,
  search: Search,
  settings: Settings,
  share: Share,
  stale: RefreshCw,
};

export type IconName = keyof typeof ICONS;
