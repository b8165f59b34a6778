export default function useCandidateSync() {}
