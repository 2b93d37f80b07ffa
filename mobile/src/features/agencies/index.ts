export { AgencyPickerScreen } from './AgencyPickerScreen';
export { activateAgency, AgencyRefresher, useAgencies } from './queries';
