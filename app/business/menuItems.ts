import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';

/** The icon and label of each screen that the menu or the sidebar links to. */
export const MENU_ITEMS = {
  DayBookings: { icon: ClipboardList, textKey: 'desk.day.title' },
  WalkIn: { icon: UserPlus, textKey: 'desk.walkIn.title' },
  Renewals: { icon: RefreshCw, textKey: 'memberships.renewals.title' },
  OwedRefunds: { icon: HandCoins, textKey: 'payments.owed.title' },
  BusinessProfile: { icon: Store, textKey: 'business.profile.title' },
  Catalogue: { icon: LayoutGrid, textKey: 'catalogue.title' },
  Plans: { icon: Ticket, textKey: 'memberships.plans.title' },
  Staff: { icon: IdCard, textKey: 'staff.title' },
  Finances: { icon: Wallet, textKey: 'finances.title' },
  AuditLog: { icon: ScrollText, textKey: 'audit.title' },
  Ownership: { icon: KeyRound, textKey: 'staff.ownership' },
  Settings: { icon: Settings, textKey: 'common.workspace.settings' },
} as const;
