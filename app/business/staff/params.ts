export type StaffParams = {
  Staff: undefined;
  Ownership: undefined;
};
