import type { SubjectFunctions } from '@/functions/core/subject';
import { deleteAccount, resumeAccountDeletions } from './deleteAccount';
import { listDeletedAccounts } from './deletedAccounts';
import { refreshStaffName } from './refreshStaffName';

export const settingsFunctions: SubjectFunctions = {
  callables: [refreshStaffName, deleteAccount, listDeletedAccounts],
  jobs: [resumeAccountDeletions],
};
