import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type {
  IncomingLink,
  IncomingLinkService,
} from '~/services/incomingLinks';

/** Returns null for the app's own scheme, which the development client uses. */
function classifyUrl(url: string): IncomingLink | null {
  if (/^geo:/i.test(url)) return { kind: 'geo', url };
  if (!/^(content|file):/i.test(url)) return null;

  const { name, size } = new File(url);
  return {
    kind: 'document',
    document: { uri: url, name, sizeBytes: size || null },
  };
}

export const incomingLinkService: IncomingLinkService = {
  watchLinks(onLink) {
    function receiveUrl(url: string | null) {
      // The library keeps the latest URL, which a remount would otherwise open again.
      clearInitialURL();
      const link = url === null ? null : classifyUrl(url);
      if (link) onLink(link);
    }

    const subscription = addEventListener('url', ({ url }) => receiveUrl(url));
    receiveUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
