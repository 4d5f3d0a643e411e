import { DiskFullError } from '~/lib/storage/diskFull';
import type { Photo } from '~/lib/photos/types';
import type { ReportOptions } from '~/lib/report/types';
import type { FilePath } from '~/services/files';
import { createUnitFormatter } from '~/util/units';
import { REPORT_REQUEST, setUpExport } from '~test/support/export';
import { createJpeg } from '~test/support/jpeg';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import { readPdf } from '~test/support/readPdf';

const IMAGE_SIZE = { width: 30, height: 40 };
const NO_POSITION = { lat: null, lon: null, accuracyM: null };

/** Numbers the photos from 1 in the project "Mill Lane". */
async function setUpReport(overrides: Partial<Photo>[]) {
  const photos = overrides.map((fields, index) =>
    buildPhoto(String(index + 1), {
      ...IMAGE_SIZE,
      projectName: 'Mill Lane',
      projectNumber: index + 1,
      ...fields,
    }),
  );
  return setUpExport(photos, await createJpeg(IMAGE_SIZE));
}

async function readReport(
  overrides: Partial<Photo>[],
  options: Partial<ReportOptions> = {},
) {
  const { runExport, files } = await setUpReport(overrides);
  const { path } = await runExport({ ...REPORT_REQUEST, ...options });
  return readPdf(await files.readBytes(path));
}

const readText = async (...parameters: Parameters<typeof readReport>) =>
  (await readReport(...parameters)).map(page => page.text).join('\n');

describe('pages', () => {
  it('has an overview, then two photos a page', async () => {
    const pages = await readReport([{}, {}, { width: 40, height: 30 }, {}, {}]);

    expect(pages.map(page => page.imageCount)).toEqual([0, 2, 2, 1]);
  });

  it('heads a page with the title, the dates, the count and the author', async () => {
    const [page] = await readReport([{ takenAt: '2027-06-10T09:00:00Z' }, {}]);

    expect(page?.lines.slice(0, 3).map(line => line.text)).toEqual([
      'Mill Lane',
      'Photo report · 10 Jun 2027 – 12 Jun 2027 · 2 photos',
      'Ada Stone',
    ]);
  });

  it('numbers the pages, with their total', async () => {
    const text = await readText([{}, {}, {}]);

    expect(text.match(/Page .*/g)).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('credits OpenStreetMap', async () => {
    expect(await readText([{}])).toContain('© OpenStreetMap contributors');
  });

  it('has the chosen paper size', async () => {
    const [page] = await readReport([{}], { paperSize: 'Letter' });

    expect(page?.size).toEqual([612, 792]);
  });

  it('gives a long note the room that a landscape photo above it leaves', async () => {
    const landscape = { ...NO_POSITION, width: 40, height: 30 };
    const pages = await readReport([
      landscape,
      { ...landscape, note: 'x\n'.repeat(13) },
    ]);

    expect(pages.map(page => page.imageCount)).toEqual([2]);
  });

  it('keeps two photos a page on Letter under a title of two lines', async () => {
    const pages = await readReport([NO_POSITION, NO_POSITION], {
      paperSize: 'Letter',
      title: 'Harbour wall survey, north abutment and both slipways',
    });

    expect(pages.map(page => page.imageCount)).toEqual([2]);
  });
});

describe('size', () => {
  afterEach(() => jest.restoreAllMocks());

  it('stays under 20 MB with 80 detailed photos whose notes are drawn as images', async () => {
    const { runExport, files, imageResizer, imaging } = await setUpReport(
      Array(80).fill({ ...SNAPSHOT_WITHOUT_FIELDS, note: '亀裂' }),
    );
    const jpegBytes = await createJpeg(IMAGE_SIZE);
    const padJpeg = (sizeBytes: number) =>
      Buffer.concat([jpegBytes], sizeBytes);
    jest
      .spyOn(imaging, 'runOperation')
      .mockResolvedValue([
        { width: 200, height: 15, jpegBytes: padJpeg(50_000) },
      ]);
    jest.spyOn(imageResizer, 'resizeImage').mockResolvedValue({
      encodeJpeg: async quality => padJpeg(quality * 2800),
      dispose: () => undefined,
    });

    const { path } = await runExport(REPORT_REQUEST);

    expect((await files.getInfo(path))?.sizeBytes).toBeLessThan(20e6);
  });
});

describe('overview', () => {
  it('is absent without positions', async () => {
    expect(await readText([NO_POSITION])).not.toContain('Overview');
  });

  it('counts the photos that it cannot show', async () => {
    expect(await readText([{}, NO_POSITION, NO_POSITION])).toContain(
      '2 photos have no position and are not shown here.',
    );
  });

  it('keeps the scale of the site beside a coarse position, which it counts', async () => {
    const [page] = await readReport([
      {},
      { lat: 54.570389 },
      { lat: 54.59, accuracyM: 2000 },
    ]);

    expect(page?.lines.map(line => line.text)).toEqual(
      expect.arrayContaining([
        '50 m',
        expect.stringMatching(/^1 photos? ha.* only an approximate position/),
      ]),
    );
  });

  it('has the numbers, a scale and north', async () => {
    const [page] = await readReport([{}, { lat: 54.570389 }]);

    expect(page?.lines.map(line => line.text)).toEqual(
      expect.arrayContaining(['1', '2', '50 m', 'N']),
    );
  });

  it('is split after 100 photos', async () => {
    const text = await readText(Array(102).fill({ headingDeg: null }));

    expect(text.match(/Overview.*/g)).toEqual([
      'Overview · 1–100',
      'Overview · 101–102',
    ]);
  });

  it('is drawn for each project', async () => {
    const text = await readText([{}, { projectName: 'Quay' }, {}]);

    expect(text.match(/Overview.*|.*#\d/g)).toEqual([
      'Overview · Mill Lane',
      'Mill Lane #1',
      'Mill Lane #3',
      'Overview · Quay',
      'Quay #2',
    ]);
  });
});

describe('entry', () => {
  it('has the number, the note and the stamped values', async () => {
    const [, page] = await readReport([{ note: 'Crack in lintel' }]);

    expect(page?.text.split('\n').slice(5)).toEqual([
      '#1',
      'Crack in lintel',
      ...['Taken', '12 Jun 2027 14:32:08 +01:00', '13:32:08 GMT'],
      ...['Place', 'Cat Bells, Cumberland'],
      ...['Position', '54.568389, -3.170833 ±4 m'],
      ...['Altitude', '451 m'],
      ...['Facing', '214° SW T ±5°'],
      ...['Tilt', '+12.4°'],
    ]);
  });

  it('links the position to a map', async () => {
    const [, page] = await readReport([{}]);

    expect(page?.urls).toEqual([
      'https://www.openstreetmap.org/?mlat=54.568389&mlon=-3.170833#map=17/54.568389/-3.170833',
    ]);
  });

  it('uses the app’s units and coordinate format', async () => {
    const unitFormatter = createUnitFormatter({
      units: 'imperial',
      tempUnit: 'F',
      language: 'en',
    });
    const format = { ...REPORT_REQUEST.format, unitFormatter };

    expect(
      await readText([{}], { format: { ...format, coordFormat: 'DDM' } }),
    ).toContain('54°34.103′N 3°10.250′W ±14 ft');
  });

  it('has nothing of a field that was off, in the header either', async () => {
    const text = await readText([SNAPSHOT_WITHOUT_FIELDS], {
      title: '',
      author: '',
    });

    expect(text.split('\n')).toEqual([
      'Photo report',
      expect.stringMatching(/^1 photos?$/),
      'Place names © OpenStreetMap contributors',
      'Page 1 of 1',
      'Photo 1',
    ]);
  });

  it('has none of the stored file’s EXIF tags', async () => {
    const { runExport, files } = await setUpReport([{}]);
    const readLatin1 = async (path: FilePath) =>
      Buffer.from(await files.readBytes(path)).toString('latin1');

    const { path } = await runExport(REPORT_REQUEST);

    expect(await readLatin1('photos/1.jpg')).toContain('Exif');
    expect(await readLatin1(path)).not.toContain('Exif');
  });

  it('names the stamp of a photo that was moved', async () => {
    expect(
      await readText([{ stampedProjectName: 'Quay', stampedProjectNumber: 9 }]),
    ).toContain('Stamped as\nQuay #9');
  });
});

describe('note', () => {
  it.each([
    ['words', 'xyz yzx zx'.repeat(200)],
    ['one word', 'xyzz'.repeat(500)],
    ['short lines', 'xyz\n'.repeat(500)],
  ])('shows all 2,000 characters of %s above the footer', async (_, note) => {
    const pages = await readReport([{}, { note }, {}]);

    const lines = pages
      .flatMap(page => page.lines)
      .filter(line => /^[xyz ]+$/.test(line.text));
    expect(lines.map(line => line.text).join('')).toBe(
      note.replaceAll('\n', ''),
    );
    expect(Math.min(...lines.map(line => line.y))).toBeGreaterThan(60);
  });

  it('repeats the number where it continues, and counts that page', async () => {
    const pages = await readReport([{ note: 'x\n'.repeat(30) }]);

    expect(pages[2]?.text).toContain('Page 3 of 3\n#1, continued');
  });

  it.each([
    ') Tj ET (\\ endstream %%EOF',
    '<b>{{count}}</b> $t(Save) https://example.test',
    '3x4 m, 2×5 m, a -> b',
    'Größe œuvre Трещина ρωγμή',
  ])('keeps %j as text', async note => {
    const [, page] = await readReport([{ note }]);

    expect(page?.text).toContain(note);
    expect(page?.imageCount).toBe(1);
  });

  it.each(['亀裂', 'صدع في الجدار', 'סדק', '🧱'])(
    'draws %s as an image, and keeps its Latin words searchable',
    async text => {
      const [, page] = await readReport([{ note: `Pier B7 ${text}` }]);

      expect(page?.imageCount).toBe(2);
      expect(page?.text).toContain('Pier B7');
    },
  );

  it('ignores a right-to-left override', async () => {
    const [, page] = await readReport([{ note: '\u202E12 mm' }]);

    expect(page?.lines.map(line => line.text)).toContain('12 mm');
  });
});

describe('faults', () => {
  it('reports an image that cannot be read, and goes on', async () => {
    const { runExport, files } = await setUpReport([{}, {}]);
    await files.writeFile('photos/1.jpg', 'not an image');

    const { path, unreadablePhotos } = await runExport(REPORT_REQUEST);

    const [, page] = readPdf(await files.readBytes(path));
    expect(unreadablePhotos.map(photo => photo.id)).toEqual(['1']);
    expect(page?.text).toContain('This photo cannot be shown');
    expect(page?.imageCount).toBe(1);
  });

  it('leaves no file when the disk fills', async () => {
    const { runExport, simulator, files } = await setUpReport([{}, {}, {}]);

    const result = runExport(REPORT_REQUEST, fraction =>
      simulator.setState({ isDiskFull: fraction > 0.5 }),
    );

    await expect(result).rejects.toThrow(DiskFullError);
    expect(await files.listNames('temporary')).toEqual([]);
  });

  it('stops at the next page after a cancellation, and leaves no file', async () => {
    const { runExport, controller, files, imageResizer } = await setUpReport(
      Array(6).fill({}),
    );
    const resizeImage = jest.spyOn(imageResizer, 'resizeImage');

    const result = runExport(
      REPORT_REQUEST,
      fraction => fraction > 0.3 && controller.abort(),
    );

    await expect(result).rejects.toThrow(/aborted/);
    expect(resizeImage).toHaveBeenCalledTimes(2);
    expect(await files.listNames('temporary')).toEqual([]);
  });
});
