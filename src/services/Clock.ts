/** Each `start` method returns a function that cancels the timer. */
export interface Clock {
  getTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): () => void;
  startInterval(callback: () => void, intervalMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  startInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
