import { createWorkout } from '@/domain/train/workout';
import { useExercisePickerStore } from '@/store/exercisePicker';
import { setActiveWorkout } from '@/store/workout';
import { NOW, TODAY } from '../fixtures/account';
import { session } from '../fixtures/club';
import { exercises } from '../fixtures/records';
import { callableOutputs } from '../support/firebase/functions';
import { selectClubCity } from '../support/launchApp';

function startWorkout() {
  setActiveWorkout(createWorkout('workout', { routineId: null, name: '', plan: exercises }, NOW));
}

function requestExercises() {
  useExercisePickerStore.setState({ request: { purpose: 'add', onPick() {} } });
}

function setStaffMonth() {
  const month = { sessionCount: 4, hours: 4, capacity: 40, bookedCount: 30, attendedCount: 28 };
  callableOutputs.set('getStaffMonth', month);
}

/**
 * One case for each tab and screen. `text`, `label` or the input `value` is what the screen shows
 * only once it has loaded its fixtures.
 */
export const SCREEN_CASES = {
  Home: { text: 'Leg day' },
  Train: { text: 'Leg day' },
  Nutrition: { text: 'Paella' },
  Coach: { text: 'Add one set of squats.' },
  Community: { text: 'Sunrise run done' },
  Explore: { prepare: selectClubCity, text: 'Riverside Club' },
  Dashboard: { text: '€432.00' },
  Timetable: { text: 'Lunch Yoga' },
  Scanner: { text: 'Turn torch on' },
  Clients: { text: 'Carla Client' },
  BusinessMenu: { text: 'Olivia Owner · Owner' },

  RoutineEditor: { params: { routineId: 'routine' }, value: 'Leg day' },
  Workout: { prepare: startWorkout, text: '100 kg × 5' },
  WorkoutSummary: { params: { logId: 'log' }, text: '500 kg' },
  WorkoutLogEditor: { params: { logId: 'log' }, value: 'Heavy squats' },
  Exercises: { text: 'Squat (Barbell)' },
  ExercisePicker: { prepare: requestExercises, label: 'Squat (Barbell)' },
  History: { text: 'Heavy squats' },
  LogDetail: { params: { logId: 'log' }, text: '100 kg × 5' },
  ActivityEditor: { params: { logId: 'log' }, value: 'Heavy squats' },
  Progress: { text: '1 of 4 workouts' },
  ExerciseDetail: { params: { exerciseId: 'squat-barbell' }, text: 'Heavy squats' },
  ImportHistory: { text: 'Export history' },
  PendingChanges: { text: 'Everything is synced' },

  AddMeal: { params: { date: TODAY, slot: 'lunch' }, text: 'Paella' },
  NewFood: { params: { date: TODAY, slot: 'lunch', name: 'Gazpacho' }, value: 'Gazpacho' },
  FoodEditor: { params: { foodId: 'food' }, value: 'Paella' },
  Goals: { text: '66.5 kg' },
  GoalEditor: { value: '2100' },

  PostComposer: { params: { groupId: 'group' }, text: 'Early Runners' },
  Post: { params: { postId: 'post' }, text: 'Well done' },
  PostPhoto: { params: { imageId: 'photo' }, label: 'Photo' },
  People: { text: 'Fran Friend' },
  StoryCreator: { label: 'Caption (optional)' },
  StoryViewer: { params: { storyId: 'story' }, text: 'At the summit' },
  Groups: { text: 'Early Runners' },
  GroupCreator: { text: 'Create group' },
  Group: { params: { groupId: 'group' }, text: 'Sunrise run done' },
  JoinRequests: { params: { groupId: 'group' }, text: 'Fran Friend' },
  Moderation: { text: 'Buy followers' },

  BusinessPage: { params: { businessId: 'club' }, text: 'Centre Court' },
  BookSession: { params: { sessionId: 'session' }, text: 'Inés Instructor' },
  BookFacility: { params: { facilityId: 'facility' }, label: '18:00, Available' },
  BookSlot: {
    params: { facilityId: 'facility', date: TODAY, startsAt: session.startsAt },
    text: 'Centre Court',
  },
  BookingConfirmation: { params: { bookingId: 'booking' }, text: "You're booked" },
  MyBookings: { text: 'Lunch Yoga' },
  BookingDetail: { params: { bookingId: 'booking' }, label: 'QR code for check-in' },
  MyMemberships: { text: 'Monthly 8' },
  MembershipDetail: { params: { membershipId: 'membership' }, text: 'Birthday gift' },
  Subscribe: { params: { planId: 'plan' }, text: 'Monthly 8' },

  Inbox: { text: /Harbour Gym/ },
  Settings: { text: 'Riverside Club' },
  ProfileEditor: { value: 'Olivia Owner' },
  NotificationSettings: { label: 'Booking reminders' },
  DeleteAccount: { text: 'Riverside Club' },

  BusinessWizard: { text: 'Tell us about your club' },
  BusinessProfile: { value: 'Riverside Club' },
  ClosedDates: { text: '25 Dec 2027' },
  Catalogue: { text: 'Centre Court' },
  CatalogueActivityEditor: { params: { activityId: 'activity' }, value: 'Lunch Yoga' },
  FacilityEditor: { params: { facilityId: 'facility' }, value: 'Centre Court' },
  SessionEditor: { params: { sessionId: 'session' }, text: 'Inés Instructor' },
  Plans: { text: 'Monthly 8' },
  PlanEditor: { params: { planId: 'plan' }, value: 'Monthly 8' },

  ClientDetail: { params: { clientId: 'client' }, text: '+34 600 000 001' },
  ClientEditor: { params: { clientId: 'client' }, value: 'Carla Client' },
  MergeClients: { params: { clientId: 'client' }, text: /Carla Client/ },
  ImportClients: { text: 'Choose a file' },
  SellPlan: { params: { clientId: 'client' }, text: 'New plan for Carla Client' },
  Renewals: { text: 'Carla Client' },
  DayBookings: { text: 'Carla Client' },
  Roster: { params: { sessionId: 'session' }, text: 'Carla Client' },
  WalkIn: { params: { sessionId: 'session' }, text: 'Carla Client' },

  Finances: { text: '€432.00' },
  OwedRefunds: { text: 'Carla Client' },
  Payouts: { params: { businessId: 'club' }, text: /Riverside Club/ },
  AuditLog: { text: 'Leo Leaver' },
  Staff: { text: 'Inés Instructor' },
  InviteStaff: { text: 'Send invitation' },
  StaffDetail: { params: { userId: 'instructor' }, prepare: setStaffMonth, text: 'of 40 seats' },
  RemoveStaff: { params: { userId: 'instructor' }, text: 'Lunch Yoga' },
  Ownership: { text: 'Offer ownership' },
};
