import type { EmailDraft, Linking, SmsDraft } from '@dinbahi/app/src/device/linking/Linking';

import { createObservable } from './createObservable';

type OpenedLink =
  | { type: 'settings' }
  | { type: 'dialer'; phone: string }
  | { type: 'webPage'; url: string }
  | ({ type: 'sms' } & SmsDraft)
  | ({ type: 'email' } & EmailDraft);

export interface FakeLinking extends Linking {
  opened: OpenedLink[];
  /** A URL emitted before the app mounts is its initial URL. */
  emitUrl(url: string): void;
}

export function createFakeLinking(): FakeLinking {
  const opened: OpenedLink[] = [];
  const incomingUrl = createObservable('');

  async function recordLink(link: OpenedLink): Promise<boolean> {
    opened.push(link);
    return true;
  }

  return {
    openSettings: async () => void opened.push({ type: 'settings' }),
    openSms: (draft) => recordLink({ type: 'sms', ...draft }),
    openEmail: (draft) => recordLink({ type: 'email', ...draft }),
    openDialer: (phone) => recordLink({ type: 'dialer', phone }),
    openWebPage: (url) => recordLink({ type: 'webPage', url }),
    getInitialUrl: async () => incomingUrl.get() || null,
    subscribeToUrls: incomingUrl.subscribe,
    opened,
    emitUrl: incomingUrl.set,
  };
}
