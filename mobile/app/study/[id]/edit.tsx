export { CorrectStudyScreen as default } from '@/features/studies';
