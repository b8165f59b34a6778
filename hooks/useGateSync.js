export default function useGateSync() {}
