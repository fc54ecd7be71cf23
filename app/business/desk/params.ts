export type DeskParams = {
  DayBookings: { date?: string } | undefined;
  Roster: { sessionId: string };
  WalkIn: { sessionId?: string; clientId?: string } | undefined;
};
