export type StaffParams = {
  Staff: undefined;
  InviteStaff: undefined;
  StaffDetail: { userId: string };
  RemoveStaff: { userId: string };
  Ownership: undefined;
};
