import { healthScreen } from '@/features/health';
import { AddStudyScreen as AddStudy } from './AddStudyScreen';
import { CorrectStudyScreen as CorrectStudy } from './CorrectStudyScreen';
import { ImportScreen as Import } from './import/ImportScreen';

export const AddStudyScreen = healthScreen(AddStudy);
export const CorrectStudyScreen = healthScreen(CorrectStudy);
export const ImportScreen = healthScreen(Import);
