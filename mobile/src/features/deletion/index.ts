export { DataDeletion } from './DataDeletion';
export { DeletedAccounts, DeletionWatcher } from './DeletedAccounts';
