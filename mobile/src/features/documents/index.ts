export { CaseFile } from './CaseFile';
export { Thumbnail } from './FileStrip';
export { SlotCard } from './SlotCard';
export { StillNeeded, type Need } from './StillNeeded';
export { useDocuments, type Documents } from './use-documents';
