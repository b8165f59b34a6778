import { ScrollView } from 'react-native';
import { Appear } from '../common';
import HandoverSheet from './HandoverSheet';
import ScanResultCard from './ScanResultCard';
import ScanResultRow from './ScanResultRow';
import UndoScanSheet from './UndoScanSheet';

/** The results and sheets of `desk`, from useGateDesk, newest result first. */
export default function ScanResults({ desk }) {
  const { attempts, handover, attemptToUndo } = desk;
  const [newest, ...earlier] = [...attempts].reverse();

  return (
    <>
      {newest && (
        <ScrollView
          key={newest.request.requestId}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
          contentContainerClassName="gap-2 px-4 pb-4 pt-2"
        >
          <Appear key={newest.status}>
            <ScanResultCard attempt={newest} desk={desk} />
          </Appear>
          {earlier.map(attempt => (
            <ScanResultRow
              key={attempt.request.requestId}
              attempt={attempt}
              desk={desk}
            />
          ))}
        </ScrollView>
      )}
      {attemptToUndo && (
        <UndoScanSheet
          scanId={attemptToUndo.visitor.scanId}
          mode={attemptToUndo.request.mode}
          visitor={attemptToUndo.visitor}
          onUndone={() => desk.dismissAttempt(attemptToUndo)}
          onDismiss={() => desk.setAttemptToUndo(null)}
        />
      )}
      {handover && (
        <HandoverSheet
          key={handover.visitor.exitScanId}
          {...handover}
          onClose={desk.closeHandover}
        />
      )}
    </>
  );
}
