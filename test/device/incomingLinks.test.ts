import { incomingLinkService } from '~/device/incomingLinks';

const mockLinking = {
  latestUrl: null as string | null,
  listeners: new Set<(event: { url: string }) => void>(),
};
const mockFile = { name: 'trip.gpx', size: 2048 as number | null };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.latestUrl,
  clearInitialURL: () => (mockLinking.latestUrl = null),
  addEventListener(_type: string, listener: (event: { url: string }) => void) {
    mockLinking.listeners.add(listener);
    return { remove: () => mockLinking.listeners.delete(listener) };
  },
}));

const GEO_URL = 'geo:46.5,8';

/** Both platforms keep each URL as the latest one, then emit it. */
function openUrl(url: string) {
  mockLinking.latestUrl = url;
  mockLinking.listeners.forEach(listener => listener({ url }));
}

function watchLinks() {
  const onLink = jest.fn();
  return { onLink, unsubscribe: incomingLinkService.watchLinks(onLink) };
}

beforeEach(() => {
  mockLinking.latestUrl = null;
  mockLinking.listeners.clear();
  mockFile.size = 2048;
});

it('reports the link that launched the app', () => {
  openUrl(GEO_URL);

  expect(watchLinks().onLink.mock.calls).toEqual([
    [{ kind: 'geo', url: GEO_URL }],
  ]);
});

it.each([
  'content://com.whatsapp.provider.media/item/7',
  'file:///Documents/Inbox/trip.gpx',
])('reports %s as a document', uri => {
  const { onLink } = watchLinks();

  openUrl(uri);

  expect(onLink).toHaveBeenCalledWith({
    kind: 'document',
    document: { uri, name: 'trip.gpx', sizeBytes: 2048 },
  });
});

it('reports a size that the provider does not know as null', () => {
  mockFile.size = 0;
  openUrl('content://mail/7');

  expect(watchLinks().onLink.mock.calls).toMatchObject([
    [{ document: { sizeBytes: null } }],
  ]);
});

it('does not report a link again to the next subscriber', () => {
  const { unsubscribe } = watchLinks();
  openUrl(GEO_URL);
  unsubscribe();

  expect(watchLinks().onLink).not.toHaveBeenCalled();
});

it("ignores the app's own scheme", () => {
  openUrl('northmark://expo-development-client/?url=x');

  expect(watchLinks().onLink).not.toHaveBeenCalled();
});
