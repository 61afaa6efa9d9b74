/** Ends the current task, so that touches and renders can run during long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
