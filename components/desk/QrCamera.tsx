import { CameraView, useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { cameraSupport } from '@/utility/cameraSupport';

interface QrCameraProps {
  onDetect(text: string): void;
}

function CameraContent({ onDetect }: QrCameraProps): ReactNode {
  const { t } = useTranslation();
  const [permission, requestPermission] = useCameraPermissions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  useEffect(() => cameraSupport.prepareQrDecoder(), []);

  const allowAction = { label: t('desk.camera.allow'), onPress: requestPermission };
  if (hasMountError) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('desk.camera.unavailable')}
        message={t('desk.camera.searchInstead')}
      />
    );
  }
  if (permission?.status === 'denied') {
    const onPress = permission.canAskAgain ? null : cameraSupport.openPermissionSettings;
    const action = onPress ? { label: t('desk.camera.openSettings'), onPress } : allowAction;
    return (
      <EmptyState
        icon={CameraOff}
        title={t('desk.camera.denied')}
        message={t('desk.camera.deniedHint')}
        action={action}
      />
    );
  }
  if (!permission?.granted) {
    return (
      <EmptyState
        icon={Camera}
        title={t('desk.camera.title')}
        message={t('desk.camera.purpose')}
        action={allowAction}
      />
    );
  }

  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onDetect(data)}
        onMountError={() => setHasMountError(true)}
      />
      <View className="absolute bottom-3 self-center">
        <Button
          variant="onHero"
          size="small"
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'desk.camera.torchOff' : 'desk.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

/** While `isActive` is false the camera is released; its permission is read again afterward. */
export function QrCamera({ isActive, onDetect }: QrCameraProps & { isActive: boolean }): ReactNode {
  return (
    <View className="aspect-square w-full max-w-[420px] self-center rounded-sheet border-2 border-dashed border-brand p-2">
      <View className="flex-1 justify-center overflow-hidden rounded-control bg-surface">
        {isActive && <CameraContent onDetect={onDetect} />}
      </View>
    </View>
  );
}
