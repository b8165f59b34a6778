import { getHandoverStatus } from '../utils/gateRules';
import {
  useHandOverMutation,
  useUndoScanMutation,
  useVisitorQuery,
} from './gate';

/** The live state of an exited visitor's cards, and the two writes on that exit. */
export default function useHandover(exitedVisitor) {
  const { data: latestVisitor, isError: isUnverified } =
    useVisitorQuery(exitedVisitor);
  const handOver = useHandOverMutation();
  const undo = useUndoScanMutation();
  const isBusy = [handOver, undo].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );

  // The event of this desk's own write can precede its response, and must not
  // read as another desk's.
  const visitor = isBusy
    ? exitedVisitor
    : (handOver.error?.visitor ?? latestVisitor);
  const status =
    handOver.error?.code === 'scan_undone'
      ? 'undone'
      : getHandoverStatus(exitedVisitor.exitScanId, visitor);
  const lastWrite = undo.submittedAt > handOver.submittedAt ? undo : handOver;

  return {
    visitor,
    status,
    isUnverified,
    isBusy,
    error: lastWrite.error,
    handOver,
    undo,
  };
}
