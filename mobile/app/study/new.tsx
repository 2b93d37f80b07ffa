export { AddStudyScreen as default } from '@/features/studies';
