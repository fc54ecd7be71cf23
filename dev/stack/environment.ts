import './disableMetadataServer';
import { getSmtpUrl, LOOPBACK, type StackConfig } from './config';

/** Points this process and its children at the stack, and stops the tools from calling out. */
export function applyStackEnvironment(config: StackConfig): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${config.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${config.ports.auth}`,
    SMTP_URL: getSmtpUrl(config),
    EXPO_PUBLIC_STACK: JSON.stringify(config),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_DOTENV: '1',
    // Metro cannot serve a lazy bundle whose entry is above the project root, dev/.
    EXPO_NO_METRO_LAZY: '1',
  });
}
