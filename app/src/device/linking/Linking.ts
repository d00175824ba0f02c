import type { Unsubscribe } from '../Unsubscribe';

export interface SmsDraft {
  /** An empty string lets the user choose the recipient. */
  phone: string;
  body: string;
}

export interface EmailDraft {
  /** An empty string lets the user choose the recipient. */
  email: string;
  subject: string;
  body: string;
}

/** A method that returns a boolean resolves to false when no app handles the link. */
export interface Linking {
  /** Opens this app's page in the system Settings. */
  openSettings(): Promise<void>;
  openSms(draft: SmsDraft): Promise<boolean>;
  openEmail(draft: EmailDraft): Promise<boolean>;
  openDialer(phone: string): Promise<boolean>;
  openWebPage(url: string): Promise<boolean>;
  /** Returns the `dinbahi://` URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each `dinbahi://` URL opened while the app runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
