export { checkAnswer, isFault, type Checked, type Reading } from './check-answer';
export { answerIn, checkForm, type CheckedForm, type Checking } from './check-form';
export { addPeriod, dayIn, dayInWords, isDayBound, PERIOD, resolveDay } from './days';
export {
  ambiguousMark,
  commonMark,
  DECIMAL_MARKS,
  localeMark,
  numberOf,
  otherMark,
  provenMark,
  type DecimalMark,
} from './decimal-marks';
export {
  answersSchema,
  FIELD_FORMATS,
  FIELD_TYPES,
  fieldDefSchema,
  groupSchema,
  isTickBox,
  keySchema,
  mostEntries,
  optionLabel,
  PREFILLS,
  type Answer,
  type Answers,
  type Entry,
  type FieldDef,
  type Form,
  type Group,
} from './field';
export { listAnswers, showAnswer, type AnswerBlock, type ListedAnswer } from './list-answers';
export { MONTH_NAMES, MONTH_PATTERN, monthNumber } from './months';
export { formPages, type FormPage } from './pages';
export { entryLabel, entryPath, formParts, own, pathsOf, type GroupPart, type Part } from './parts';
export { aboutLabel, describeFault, type Fault, type ProblemCode } from './problems';
export {
  boundOf,
  fieldsNamed,
  holds,
  ruleSchema,
  testsOf,
  THIS_YEAR,
  type AnswerOf,
  type Bound,
  type FieldTest,
  type Rule,
} from './rule';
export {
  checkTyped,
  dependsOnLocale,
  entriesIn,
  chosenOptions,
  pinLocale,
  textFor,
  withDefaults,
  type Person,
  type TypedAnswer,
  type TypedAnswers,
  type TypedEntry,
} from './typed-answers';
export { calendarDate, dateOrder, localeOfExample, readDate, showsDateExample } from './typed-date';
export { readNumber, withoutCurrency } from './typed-number';
