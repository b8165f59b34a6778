export { default as CandidateContent } from './CandidateContent';
export { default as RemovedCandidate } from './RemovedCandidate';
