import { prepareZXingModule } from 'barcode-detector';
import { once } from 'es-toolkit/function';
import { Asset } from 'expo-asset';
import readerAssetId from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraSupport } from './cameraSupport';

export const cameraSupport: CameraSupport = {
  // expo-camera's decoder would otherwise download its WebAssembly from a CDN.
  prepareQrDecoder: once(() => {
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerAssetId).uri } });
  }),
  openPermissionSettings: null,
};
