// Imported one by one: the package’s index would put every icon in the bundle.
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretDoubleLeftIcon } from 'phosphor-react-native/src/icons/CaretDoubleLeft';
import { CaretDoubleRightIcon } from 'phosphor-react-native/src/icons/CaretDoubleRight';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { GridFourIcon } from 'phosphor-react-native/src/icons/GridFour';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { RobotIcon } from 'phosphor-react-native/src/icons/Robot';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WhatsappLogoIcon } from 'phosphor-react-native/src/icons/WhatsappLogo';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const glyphs = {
  add: PlusIcon,
  addClient: UserPlusIcon,
  alert: WarningCircleIcon,
  appearance: CircleHalfIcon,
  assistant: RobotIcon,
  back: ArrowLeftIcon,
  calendar: CalendarBlankIcon,
  calendarAdd: CalendarPlusIcon,
  calendarOff: CalendarXIcon,
  camera: CameraIcon,
  cancel: ProhibitIcon,
  card: CreditCardIcon,
  cash: MoneyIcon,
  check: CheckIcon,
  checkAll: ChecksIcon,
  checkCircle: CheckCircleIcon,
  checkSquare: CheckSquareIcon,
  chevronDown: CaretDownIcon,
  chevronLeft: CaretLeftIcon,
  chevronRight: CaretRightIcon,
  chevronUp: CaretUpIcon,
  circle: CircleIcon,
  client: UserIcon,
  clients: UsersIcon,
  clock: ClockIcon,
  close: XIcon,
  code: CodeIcon,
  contacts: AddressBookIcon,
  copy: CopyIcon,
  credits: CoinsIcon,
  delete: TrashIcon,
  download: DownloadSimpleIcon,
  edit: PencilSimpleIcon,
  email: EnvelopeSimpleIcon,
  form: ClipboardTextIcon,
  gift: GiftIcon,
  globe: GlobeIcon,
  grid: GridFourIcon,
  health: HeartbeatIcon,
  help: QuestionIcon,
  hide: EyeSlashIcon,
  history: ClockCounterClockwiseIcon,
  image: ImageIcon,
  info: InfoIcon,
  jumpBack: CaretDoubleLeftIcon,
  jumpOn: CaretDoubleRightIcon,
  key: KeyIcon,
  link: LinkSimpleIcon,
  location: MapPinIcon,
  lock: LockSimpleIcon,
  messages: ChatsCircleIcon,
  more: DotsThreeVerticalIcon,
  note: NoteIcon,
  offline: CloudSlashIcon,
  open: ArrowSquareOutIcon,
  pack: TicketIcon,
  phone: PhoneIcon,
  play: PlayIcon,
  print: PrinterIcon,
  qr: QrCodeIcon,
  receipt: ReceiptIcon,
  refresh: ArrowsClockwiseIcon,
  repeat: RepeatIcon,
  requests: TrayIcon,
  revenue: ChartBarIcon,
  scan: ScanIcon,
  schedule: CalendarDotsIcon,
  search: MagnifyingGlassIcon,
  send: PaperPlaneTiltIcon,
  settings: GearSixIcon,
  share: ShareNetworkIcon,
  show: EyeIcon,
  signOut: SignOutIcon,
  sms: ChatTextIcon,
  square: SquareIcon,
  studio: StorefrontIcon,
  swap: ArrowsLeftRightIcon,
  tag: TagIcon,
  today: HouseIcon,
  transfer: BankIcon,
  undo: ArrowCounterClockwiseIcon,
  upload: CloudArrowUpIcon,
  waiting: HourglassMediumIcon,
  warning: WarningIcon,
  whatsapp: WhatsappLogoIcon,
} as const;

export type GlyphName = keyof typeof glyphs;
