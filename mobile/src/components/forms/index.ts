export { useAccountFields } from './account-fields';
export { DateField } from './DateField';
export { FormField } from './FormField';
