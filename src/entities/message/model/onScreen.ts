const threadsOnScreen = new Set<string>();

/** Whether the person is looking at this thread, with the app in front. */
export const isThreadOnScreen = (threadId: string) => threadsOnScreen.has(threadId);

/** Counts a thread as on screen until the answer is called. */
export function holdThreadOnScreen(threadId: string): () => void {
  threadsOnScreen.add(threadId);
  return () => void threadsOnScreen.delete(threadId);
}
