export { useAccountFields } from './account-fields';
export { DateField } from './DateField';
export { FormField } from './FormField';
export { AnswerList } from './AnswerList';
export { Questions } from './Questions';
export { useAnswers, useAsking, type ChangeAnswers, type FormAnswers } from './use-answers';
