// One lazy entry for both, or the bundler would move the Markdown parser into its shared chunk.
export { ReadingScreen } from './ReadingScreen';
export { ReportScreen } from './ReportScreen';
