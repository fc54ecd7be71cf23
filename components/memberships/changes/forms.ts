import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { DeskChange, MemberChange } from '@/domain/memberships/contracts';
import { AdjustCreditsForm } from './AdjustCreditsForm';
import { CancelForm, UndoCancelForm } from './CancelForms';
import { ChangePlanForm } from './ChangePlanForm';
import { EndForm } from './EndForm';
import { PauseForm, ResumeForm } from './PauseForms';
import { RenewForm } from './RenewForm';
import type { ChangeForms } from './types';

export const MEMBER_FORMS = {
  cancel: { icon: CalendarX, Form: CancelForm },
  undoCancel: { icon: Undo2, Form: UndoCancelForm },
  changePlan: { icon: ArrowLeftRight, Form: ChangePlanForm },
} satisfies ChangeForms<MemberChange>;

export const DESK_FORMS = {
  ...MEMBER_FORMS,
  renew: { icon: Repeat, Form: RenewForm },
  pause: { icon: Pause, Form: PauseForm },
  resume: { icon: Play, Form: ResumeForm },
  adjustCredits: { icon: SlidersHorizontal, Form: AdjustCreditsForm },
  end: { icon: Ban, Form: EndForm },
} satisfies ChangeForms<DeskChange>;
