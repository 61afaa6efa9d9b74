import {getPreviewSettings} from '../previewSettings';

const SLOW_CALL_DELAY_MS = 15_000;

/** Delays or rejects, as the `systemServices` setting says. */
export async function simulateSystemCall(callName: string): Promise<void> {
  const {systemServices} = getPreviewSettings();
  if (systemServices === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DELAY_MS));
  }
  if (systemServices === 'failing') {
    throw new Error(`The simulated system call failed: callName=${callName}`);
  }
}
