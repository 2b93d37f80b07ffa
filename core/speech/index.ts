export { splitForSpeech, spokenText } from './spoken-text';
