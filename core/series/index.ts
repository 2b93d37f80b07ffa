export { buildSeries } from './build-series';
export { type Choices, isSplitOff, NO_CHOICES, targetOf } from './choices';
export { compareStudies } from './compare';
export { isSameReport } from './duplicate';
export { groupResults } from './group';
export { createPlacer, type Placement, type Placer } from './place';
export { convertsInto, type EditRefusal, planEdit } from './plan-edit';
export { type StudyResults, withoutRepeats } from './points';
export { summarise } from './summary';
