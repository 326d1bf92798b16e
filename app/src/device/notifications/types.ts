import type { Reminder } from '@running-club/core';

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export interface OpenedMessage {
  id: string;
  sessionId?: string;
}

export interface NotificationContent extends OpenedMessage {
  title: string;
  body: string;
}

export interface PushMessage extends NotificationContent {
  kind: string;
}

interface PermissionControls {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings?: () => void;
}

/** Shows each id once, whether its own trigger or the server comes first. */
export interface PushGateway extends PermissionControls {
  /**
   * With no vendor, the token is the signed-in account's id. Null, or another
   * account, drops all that is scheduled, shown and remembered. Until an
   * account is registered, nothing is scheduled or shown.
   */
  registerDevice(token: string | null): Promise<void>;
  /** Reports a notification that the runner opened, even to launch the app. */
  onMessage(handler: (message: OpenedMessage) => void): () => void;
  setPrefs(reminders: boolean, updates: boolean): Promise<void>;
  /** Replaces what is scheduled. `dueAt` is on the device's clock. */
  schedule(reminders: Reminder[]): Promise<void>;
  show(message: PushMessage): Promise<void>;
}

/** What a platform must do for the gateway. It holds no rules. */
export interface Notifier extends PermissionControls {
  prepare(): Promise<void>;
  display(content: NotificationContent): Promise<void>;
  /** Replaces a trigger of the same id. */
  setTrigger(reminder: Reminder): Promise<void>;
  cancelTrigger(id: string): Promise<void>;
  /** Triggers that were set and have not fired, across restarts. */
  pendingIds(): Promise<string[]>;
  /** Removes every trigger, and everything on display. */
  clear(): Promise<void>;
  /** Called once. The listener may hear of one tap twice. */
  onTap(listener: (message: OpenedMessage) => void): void;
}
