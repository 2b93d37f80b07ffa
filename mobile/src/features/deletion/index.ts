export { CaseDeletion, GuestDeletions } from './CaseDeletion';
export { DataDeletion } from './DataDeletion';
export { DeletedAccounts } from './DeletedAccounts';
export { DeletionScreen } from './DeletionScreen';
export { DeletionWatcher } from './DeletionWatcher';
export { DeletionBlocksFiling } from './PendingDeletion';
