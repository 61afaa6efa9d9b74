export interface ScreenControl {
  setKeepAwake(isEnabled: boolean): void;
  setBrightness(levelPercent: number): Promise<void>;
  /** Returns to the level from before `setBrightness`. */
  restoreBrightness(): Promise<void>;
}
