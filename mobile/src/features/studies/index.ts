import { healthScreen } from '@/features/health';
import { AddStudyScreen as AddStudy } from './AddStudyScreen';
import { CorrectStudyScreen as CorrectStudy } from './CorrectStudyScreen';

export const AddStudyScreen = healthScreen(AddStudy);
export const CorrectStudyScreen = healthScreen(CorrectStudy);
