export { AgencyPickerScreen } from './AgencyPickerScreen';
export { LinkedAgency } from './LinkedAgency';
export { activateAgency, AgencyRefresher, useAgencies } from './queries';
