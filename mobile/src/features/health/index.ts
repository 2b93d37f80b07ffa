export { healthScreen } from './health-screen';
export { useCorrectStudy, useCreateStudy, useFindDuplicates, useStudy } from './queries';
