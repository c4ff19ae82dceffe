import type {NotificationKind, PushMessage, ToggledKind} from '@vanside/contract';

/** Remote delivery. Vanside has no push vendor, so a build may come without one. */
export interface PushChannel {
  register(): Promise<string>;
  /** A channel that woke the app keeps it running until every listener's promise has settled. */
  onMessage(listener: (message: PushMessage) => Promise<void>): () => void;
  setEnabled(kind: ToggledKind, enabled: boolean): void;
}

/** Shows notifications on this phone. */
export interface Notifier {
  /** Creates an Android channel for each kind, under the name that people see in settings. */
  prepare(channelNames: Record<NotificationKind, string>): Promise<void>;
  show(message: PushMessage): Promise<void>;
  clearByIds(ids: string[]): Promise<void>;
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}
