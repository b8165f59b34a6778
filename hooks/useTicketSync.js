export default function useTicketSync() {}
