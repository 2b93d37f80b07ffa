// Apart from `ui`, so that start-up does without the form and validation libraries.
export { DateField } from './DateField';
export { FormField } from './FormField';
