import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PushRegistration = { token: string; isSandbox: boolean };

export interface Spec extends TurboModule {
  /** Registers with APNs. Resolves to null if that fails or times out. */
  registerDevice(): Promise<PushRegistration | null>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativePushRegistration');
