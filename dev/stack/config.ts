import { networkInterfaces } from 'node:os';

export const LOOPBACK = '127.0.0.1';

const DEV_PORT_BASE = 8081;
const TEST_PORT_BASE = 18081;

/** One set of emulators, mail server and web server. Stacks with different ports run side by side. */
export interface StackConfig {
  projectId: string;
  /** The address at which the app reaches the emulators. */
  publicHost: string;
  ports: Record<
    | 'web'
    | 'auth'
    | 'firestore'
    | 'functions'
    | 'smtp'
    | 'mailbox'
    | 'hub'
    | 'logging'
    | 'firestoreSocket'
    | 'inspector'
    | 'eventarc'
    | 'tasks',
    number
  >;
}

/** Uses twelve consecutive ports, from `RALLYSET_PORT_BASE` if it is set. */
function createStackConfig(name: string, defaultPortBase: number): StackConfig {
  const base = Number(process.env.RALLYSET_PORT_BASE ?? defaultPortBase);
  return {
    projectId: `demo-rallyset-${name}`,
    publicHost: LOOPBACK,
    ports: {
      web: base,
      auth: base + 1,
      firestore: base + 2,
      functions: base + 3,
      smtp: base + 4,
      mailbox: base + 5,
      hub: base + 6,
      logging: base + 7,
      firestoreSocket: base + 8,
      inspector: base + 9,
      eventarc: base + 10,
      tasks: base + 11,
    },
  };
}

function findLanAddress(): string {
  // Expo's own variable, for a computer whose first interface is a VPN or a container bridge.
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;

  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) throw new Error('--lan needs a network connection, and none was found.');
  return lanAddress.address;
}

export function getDevConfig(isLanEnabled: boolean): StackConfig {
  const config = createStackConfig('dev', DEV_PORT_BASE);
  return isLanEnabled ? { ...config, publicHost: findLanAddress() } : config;
}

export function getTestConfig(): StackConfig {
  // The Firebase CLI allows one emulator hub for each project ID.
  return createStackConfig(`test${process.env.RALLYSET_PORT_BASE ?? ''}`, TEST_PORT_BASE);
}

export function getSmtpUrl({ ports }: StackConfig): string {
  return `smtp://${LOOPBACK}:${ports.smtp}`;
}
