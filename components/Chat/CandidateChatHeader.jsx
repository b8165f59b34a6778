import { useCandidateQuery } from '../../hooks/candidates';
import { formatFullName } from '../../utils/formatting';
import ChatHeader from './ChatHeader';

export default function CandidateChatHeader({ threadId, thread }) {
  const { data: candidate } = useCandidateQuery(threadId);
  const peer = candidate && {
    id: threadId,
    name: formatFullName(candidate.profile),
    round: true,
  };
  return <ChatHeader thread={thread} side="company" peer={peer} />;
}
