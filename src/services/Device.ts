export interface BatteryStatus {
  /** Null when the level is unknown. */
  levelPercent: number | null;
  isUnplugged: boolean;
}

export interface Device {
  isTablet: boolean;
  appVersion: string;
  /** Reports the current status and later changes. Returns a function that stops the watch. */
  watchBattery(onChange: (status: BatteryStatus) => void): () => void;
}
