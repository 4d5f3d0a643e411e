import type {
  IncomingLink,
  IncomingLinkService,
} from '~/services/incomingLinks';

import type { SimulatedDocumentPicker } from './documentPicker';

/** `openFile` and `openGeoLink` act as another app would. */
export function createSimulatedIncomingLinks({
  addDocument,
}: SimulatedDocumentPicker) {
  let receiveLink: ((link: IncomingLink) => void) | null = null;
  let pendingLink: IncomingLink | null = null;

  function deliverLink(link: IncomingLink | null) {
    pendingLink = receiveLink ? null : link;
    if (link) receiveLink?.(link);
  }

  const service: IncomingLinkService = {
    watchLinks(onLink) {
      receiveLink = onLink;
      deliverLink(pendingLink);
      return () => {
        if (receiveLink === onLink) receiveLink = null;
      };
    },
  };

  return {
    ...service,
    openFile: (bytes: Uint8Array, name: string) =>
      deliverLink({ kind: 'document', document: addDocument(bytes, name) }),
    openGeoLink: (url: string) => deliverLink({ kind: 'geo', url }),
  };
}
