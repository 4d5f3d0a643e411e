import type { ExternalDocument } from './documentPicker';
import type { Unsubscribe } from './types';

/** What another app asked this one to open. The document picker service reads and releases a document. */
export type IncomingLink =
  | { kind: 'document'; document: ExternalDocument }
  | { kind: 'geo'; url: string };

export interface IncomingLinkService {
  /** Reports a link that arrived without a subscriber, such as the one that launched the app, then each new one. */
  watchLinks(onLink: (link: IncomingLink) => void): Unsubscribe;
}
