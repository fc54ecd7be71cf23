import { Linking } from 'react-native';

export interface CameraSupport {
  /** Must be called before the camera is shown. */
  prepareQrDecoder(): void;
  /** Null where the app cannot open the permission settings. */
  openPermissionSettings: (() => void) | null;
}

export const cameraSupport: CameraSupport = {
  // Phones decode natively.
  prepareQrDecoder() {},
  openPermissionSettings: () => void Linking.openSettings(),
};
