import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSleepPrevention } from '../../hooks/display';
import useGateDesk from '../../hooks/useGateDesk';
import useIsOnline from '../../hooks/useIsOnline';
import { hasPendingAttempt } from '../../utils/scanAttempts';
import { ScannerFrame, Viewfinder } from '../Scanner';
import GateHeader from './GateHeader';
import GatePrompt from './GatePrompt';
import ScanResults from './ScanResults';

export default function GateScanner({ fair }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('check_in');
  const desk = useGateDesk(fair.id);
  const isOnline = useIsOnline();
  useSleepPrevention();

  const isExit = mode === 'exit';
  // Check-ins may overlap. Exits go one at a time, since each needs the sheet.
  const isPaused =
    !isOnline ||
    Boolean(desk.handover ?? desk.attemptToUndo) ||
    (isExit && hasPendingAttempt(desk.attempts));

  function changeMode(nextMode) {
    desk.dismissResolvedAttempts();
    setMode(nextMode);
  }

  return (
    <ScannerFrame
      renderHeader={headerProps => (
        <GateHeader
          fairId={fair.id}
          mode={mode}
          onChangeMode={changeMode}
          {...headerProps}
        />
      )}
      deniedText={t('gate.cameraDenied')}
      offlineText={t('gate.offlineBanner')}
      isPaused={isPaused}
      scanMode={mode}
      onScan={token => desk.submitScan({ mode, token })}
    >
      <View className="flex-1 justify-end">
        {/* Out of the flow, so that the aim stays put as results come and go. */}
        <View
          className={`absolute inset-x-0 top-0 ${desk.handover ? 'h-1/3' : 'h-[55%]'}`}
        >
          <Viewfinder accent={isExit} />
        </View>
        {desk.attempts.length === 0 && (
          <GatePrompt state={isOnline ? mode : 'offline'} />
        )}
        <ScanResults desk={desk} />
      </View>
    </ScannerFrame>
  );
}
