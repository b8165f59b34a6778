export default function useNoticeSync() {}
