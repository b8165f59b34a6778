export { default as CandidateBadges } from './CandidateBadges';
export { default as CandidateResults } from './CandidateResults';
export { default as ExportButton } from './ExportButton';
export { default as NoCandidates } from './NoCandidates';
