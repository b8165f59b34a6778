export default function useChatSync() {}
