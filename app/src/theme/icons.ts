// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Workspaces that import the app need this ambient declaration too.
/// <reference path="./iconsax.d.ts" />

// Each icon is imported from its own file: the package index adds 3.6 MB to the bundle.
import Activity from 'iconsax-react-native/dist/cjs/Activity';
import Add from 'iconsax-react-native/dist/cjs/Add';
import AddCircle from 'iconsax-react-native/dist/cjs/AddCircle';
import ArrowDown2 from 'iconsax-react-native/dist/cjs/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-native/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/cjs/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-native/dist/cjs/ArrowSwapHorizontal';
import Bank from 'iconsax-react-native/dist/cjs/Bank';
import Briefcase from 'iconsax-react-native/dist/cjs/Briefcase';
import Buildings from 'iconsax-react-native/dist/cjs/Buildings';
import Calculator from 'iconsax-react-native/dist/cjs/Calculator';
import Calendar from 'iconsax-react-native/dist/cjs/Calendar';
import CalendarAdd from 'iconsax-react-native/dist/cjs/CalendarAdd';
import CalendarEdit from 'iconsax-react-native/dist/cjs/CalendarEdit';
import CalendarRemove from 'iconsax-react-native/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-native/dist/cjs/CalendarTick';
import Call from 'iconsax-react-native/dist/cjs/Call';
import Camera from 'iconsax-react-native/dist/cjs/Camera';
import Category from 'iconsax-react-native/dist/cjs/Category';
import Chart2 from 'iconsax-react-native/dist/cjs/Chart2';
import ClipboardText from 'iconsax-react-native/dist/cjs/ClipboardText';
import Clock from 'iconsax-react-native/dist/cjs/Clock';
import CloseCircle from 'iconsax-react-native/dist/cjs/CloseCircle';
import CloudChange from 'iconsax-react-native/dist/cjs/CloudChange';
import CloudCross from 'iconsax-react-native/dist/cjs/CloudCross';
import Coffee from 'iconsax-react-native/dist/cjs/Coffee';
import Crown from 'iconsax-react-native/dist/cjs/Crown';
import Danger from 'iconsax-react-native/dist/cjs/Danger';
import DirectInbox from 'iconsax-react-native/dist/cjs/DirectInbox';
import DocumentDownload from 'iconsax-react-native/dist/cjs/DocumentDownload';
import DocumentText from 'iconsax-react-native/dist/cjs/DocumentText';
import DocumentUpload from 'iconsax-react-native/dist/cjs/DocumentUpload';
import Edit2 from 'iconsax-react-native/dist/cjs/Edit2';
import Eye from 'iconsax-react-native/dist/cjs/Eye';
import Flash from 'iconsax-react-native/dist/cjs/Flash';
import FlashSlash from 'iconsax-react-native/dist/cjs/FlashSlash';
import Gallery from 'iconsax-react-native/dist/cjs/Gallery';
import Gift from 'iconsax-react-native/dist/cjs/Gift';
import Gps from 'iconsax-react-native/dist/cjs/Gps';
import Home2 from 'iconsax-react-native/dist/cjs/Home2';
import InfoCircle from 'iconsax-react-native/dist/cjs/InfoCircle';
import Key from 'iconsax-react-native/dist/cjs/Key';
import LanguageSquare from 'iconsax-react-native/dist/cjs/LanguageSquare';
import Location from 'iconsax-react-native/dist/cjs/Location';
import LocationSlash from 'iconsax-react-native/dist/cjs/LocationSlash';
import Lock from 'iconsax-react-native/dist/cjs/Lock';
import Login from 'iconsax-react-native/dist/cjs/Login';
import Logout from 'iconsax-react-native/dist/cjs/Logout';
import LogoutCurve from 'iconsax-react-native/dist/cjs/LogoutCurve';
import Map1 from 'iconsax-react-native/dist/cjs/Map1';
import Message from 'iconsax-react-native/dist/cjs/Message';
import Messages2 from 'iconsax-react-native/dist/cjs/Messages2';
import Minus from 'iconsax-react-native/dist/cjs/Minus';
import Mobile from 'iconsax-react-native/dist/cjs/Mobile';
import Money from 'iconsax-react-native/dist/cjs/Money';
import MoneyTick from 'iconsax-react-native/dist/cjs/MoneyTick';
import MoneyTime from 'iconsax-react-native/dist/cjs/MoneyTime';
import Moon from 'iconsax-react-native/dist/cjs/Moon';
import Notification from 'iconsax-react-native/dist/cjs/Notification';
import People from 'iconsax-react-native/dist/cjs/People';
import Printer from 'iconsax-react-native/dist/cjs/Printer';
import ReceiptText from 'iconsax-react-native/dist/cjs/ReceiptText';
import Refresh from 'iconsax-react-native/dist/cjs/Refresh';
import Repeat from 'iconsax-react-native/dist/cjs/Repeat';
import Routing2 from 'iconsax-react-native/dist/cjs/Routing2';
import Scan from 'iconsax-react-native/dist/cjs/Scan';
import ScanBarcode from 'iconsax-react-native/dist/cjs/ScanBarcode';
import SearchNormal1 from 'iconsax-react-native/dist/cjs/SearchNormal1';
import Send2 from 'iconsax-react-native/dist/cjs/Send2';
import Setting2 from 'iconsax-react-native/dist/cjs/Setting2';
import Share from 'iconsax-react-native/dist/cjs/Share';
import ShieldTick from 'iconsax-react-native/dist/cjs/ShieldTick';
import Shop from 'iconsax-react-native/dist/cjs/Shop';
import Sms from 'iconsax-react-native/dist/cjs/Sms';
import Sun1 from 'iconsax-react-native/dist/cjs/Sun1';
import TaskSquare from 'iconsax-react-native/dist/cjs/TaskSquare';
import TickCircle from 'iconsax-react-native/dist/cjs/TickCircle';
import Timer1 from 'iconsax-react-native/dist/cjs/Timer1';
import Trash from 'iconsax-react-native/dist/cjs/Trash';
import Unlock from 'iconsax-react-native/dist/cjs/Unlock';
import User from 'iconsax-react-native/dist/cjs/User';
import UserAdd from 'iconsax-react-native/dist/cjs/UserAdd';
import UserEdit from 'iconsax-react-native/dist/cjs/UserEdit';
import UserRemove from 'iconsax-react-native/dist/cjs/UserRemove';
import UserTick from 'iconsax-react-native/dist/cjs/UserTick';
import VolumeHigh from 'iconsax-react-native/dist/cjs/VolumeHigh';
import Wallet2 from 'iconsax-react-native/dist/cjs/Wallet2';
import Warning2 from 'iconsax-react-native/dist/cjs/Warning2';

export const icons = {
  add: Add,
  addCircle: AddCircle,
  advance: MoneyTime,
  back: ArrowLeft2,
  bank: Bank,
  break: Coffee,
  business: Buildings,
  calculator: Calculator,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  calendarCheck: CalendarTick,
  calendarEdit: CalendarEdit,
  calendarRemove: CalendarRemove,
  call: Call,
  camera: Camera,
  cash: Money,
  check: TickCircle,
  checkIn: Login,
  checkOut: Logout,
  checklist: TaskSquare,
  clock: Clock,
  close: CloseCircle,
  danger: Danger,
  delete: Trash,
  document: DocumentText,
  download: DocumentDownload,
  edit: Edit2,
  email: Sms,
  expand: ArrowDown2,
  gallery: Gallery,
  gps: Gps,
  holiday: Gift,
  home: Home2,
  inbox: DirectInbox,
  info: InfoCircle,
  key: Key,
  language: LanguageSquare,
  location: Location,
  locationOff: LocationSlash,
  lock: Lock,
  log: ClipboardText,
  map: Map1,
  messages: Messages2,
  minus: Minus,
  moon: Moon,
  more: Category,
  next: ArrowRight2,
  notification: Notification,
  offline: CloudCross,
  outlet: Shop,
  owner: Crown,
  payslip: ReceiptText,
  phone: Mobile,
  print: Printer,
  qrCode: ScanBarcode,
  recurring: Repeat,
  refresh: Refresh,
  repayment: MoneyTick,
  report: Chart2,
  scan: Scan,
  search: SearchNormal1,
  send: Send2,
  settings: Setting2,
  share: Share,
  shield: ShieldTick,
  sick: Activity,
  signIn: Login,
  signOut: LogoutCurve,
  sms: Message,
  speech: VolumeHigh,
  staff: People,
  sun: Sun1,
  sync: CloudChange,
  timer: Timer1,
  torch: Flash,
  torchOff: FlashSlash,
  trail: Routing2,
  transfer: ArrowSwapHorizontal,
  unlock: Unlock,
  upload: DocumentUpload,
  user: User,
  userAdd: UserAdd,
  userCheck: UserTick,
  userEdit: UserEdit,
  userRemove: UserRemove,
  view: Eye,
  wallet: Wallet2,
  warning: Warning2,
  work: Briefcase,
};

export type IconName = keyof typeof icons;
