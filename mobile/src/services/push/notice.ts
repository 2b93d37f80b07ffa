/** Where a tap leads. */
export type Destination = {
  path: string;
  agencyId: string;
};

/** Something for the phone's notification tray. Using an id again replaces the earlier one. */
export interface PushNotice {
  id: string;
  title: string;
  body: string;
  destination: Destination;
}

export interface LocalReminder extends PushNotice {
  at: string;
}

export interface Permission {
  granted: boolean;
  canAskAgain: boolean;
}

/** The device's side of notifications. */
export interface Tray {
  show(notice: PushNotice): Promise<void>;
  schedule(reminder: LocalReminder): Promise<void>;
  scheduledIds(): Promise<string[]>;
  shownIds(): Promise<string[]>;
  /** Takes one back, whether it is showing or still to come. */
  remove(id: string): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onOpen(handler: (destination: Destination) => void): () => void;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
}
