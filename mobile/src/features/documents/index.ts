export { CaseFile } from './CaseFile';
export { FileStrip, Thumbnail } from './FileStrip';
export { Refusals } from './Refusals';
export { SlotCard } from './SlotCard';
export { SourceButtons, sourcesFor } from './SourceButtons';
export { StillNeeded, type Need } from './StillNeeded';
export { useDocuments, type Documents, type Slot } from './use-documents';
export { useShareFile } from './use-share-file';
