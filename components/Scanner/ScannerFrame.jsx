import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAdapters from '../../hooks/useAdapters';
import useCameraPermission from '../../hooks/useCameraPermission';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import createScanFilter from '../../utils/createScanFilter';
import { IconButton, Screen, ScrollContent, StatusView } from '../common';

const scannerSettings = { barcodeTypes: ['qr'] };

/**
 * A Screen with the camera behind it, which calls `onScan(text)` once per code
 * unless `isPaused`. The camera is off while another screen is on top. A code
 * that is still in view counts as new when `scanMode` changes.
 *
 * `renderHeader({ dark, torchButton })` also draws the header of the denied and
 * failed states, in which `children` are not shown.
 */
export default function ScannerFrame({
  renderHeader,
  deniedText,
  offlineText,
  isPaused,
  scanMode = '',
  onScan,
  children,
}) {
  const { t } = useTranslation();
  const { camera, systemSettings } = useAdapters();
  const permission = useCameraPermission();
  const isActive = useIsScreenActive();
  const [acceptCode] = useState(createScanFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === 'denied' || hasFailed) {
    return (
      <Screen header={renderHeader({ dark: false })} offlineText={offlineText}>
        <ScrollContent>
          {hasFailed ? (
            <StatusView
              icon="camera-outline"
              title={t('camera.failedTitle')}
              body={t('camera.failedBody')}
              action={{
                label: t('common.retry'),
                onPress: () => setHasFailed(false),
              }}
            />
          ) : (
            <StatusView
              icon="camera-outline"
              title={t('camera.deniedTitle')}
              body={deniedText}
              action={{
                label: t('camera.openSettings'),
                icon: 'settings-outline',
                onPress: systemSettings.openSettings,
              }}
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const backdrop = permission === 'granted' && isActive && (
    <View aria-hidden className="absolute inset-0">
      <camera.View
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={scannerSettings}
        onBarcodeScanned={({ data }) => {
          if (acceptCode(scanMode + data, { isPaused })) onScan(data);
        }}
        onMountError={() => setHasFailed(true)}
      />
      {/* Keeps white text readable over a bright scene. */}
      <View className="absolute inset-0 bg-scrim" />
    </View>
  );
  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      color={isTorchOn ? 'accent' : 'surface'}
      label={t('camera.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      dark
      backdrop={backdrop}
      header={renderHeader({ dark: true, torchButton })}
      offlineText={offlineText}
    >
      {children}
    </Screen>
  );
}
