import {
  reverseResponseSchema,
  searchResponseSchema,
} from '~/lib/geocoding/nominatimResponse';

const RECORD = {
  lat: '51.5073',
  lon: '-0.1276',
  display_name: 'London, England, United Kingdom',
  name: 'London',
};

function parseSearchRecord(fields: object) {
  return searchResponseSchema.parse([{ ...RECORD, ...fields }])[0];
}

function parseAddress(address?: Record<string, string>) {
  return reverseResponseSchema.parse({ ...RECORD, address });
}

describe('search response', () => {
  it('separates the name from the rest of the address', () => {
    expect(parseSearchRecord({})).toEqual({
      name: 'London',
      address: 'England, United Kingdom',
      lat: 51.5073,
      lon: -0.1276,
    });
  });

  it.each(['', null, undefined])('derives a name that is %p', name => {
    expect(parseSearchRecord({ name })?.name).toBe('London');
  });

  it('names a house by its number and street', () => {
    const fields = { name: '', display_name: '221B, Baker Street, London' };

    expect(parseSearchRecord(fields)).toMatchObject({
      name: '221B, Baker Street',
      address: 'London',
    });
  });

  it('gives a country an empty address', () => {
    const fields = { name: 'France', display_name: 'France' };

    expect(parseSearchRecord(fields)?.address).toBe('');
  });

  it('keeps the whole address when it does not start with the name', () => {
    expect(parseSearchRecord({ name: 'Lon' })?.address).toBe(
      'London, England, United Kingdom',
    );
  });

  it.each([{ lat: '' }, { lat: 'north' }, { lat: '91' }, { display_name: '' }])(
    'drops a record with %p and keeps the valid one',
    fields => {
      const records = [{ ...RECORD, name: 'Invalid', ...fields }, RECORD];

      expect(searchResponseSchema.parse(records)).toMatchObject([
        { name: 'London' },
      ]);
    },
  );

  it('rejects a list of only invalid records', () => {
    expect(() => parseSearchRecord({ lat: '91' })).toThrow('valid record');
  });

  it('accepts an empty list', () => {
    expect(searchResponseSchema.parse([])).toEqual([]);
  });
});

describe('reverse response', () => {
  it('keeps a shop out of the place name', () => {
    const result = reverseResponseSchema.parse({
      ...RECORD,
      name: 'Corner Bakery',
      display_name: 'Corner Bakery, Mill Road, Cambridge',
      address: { shop: 'Corner Bakery', road: 'Mill Road', city: 'Cambridge' },
    });

    expect(result).toEqual({
      name: 'Corner Bakery',
      address: 'Mill Road, Cambridge',
      placeName: 'Mill Road, Cambridge',
      locality: 'Cambridge',
    });
  });

  it('uses the area where there is no street', () => {
    expect(parseAddress({ suburb: 'Soho', city: 'London' })?.placeName).toBe(
      'Soho, London',
    );
  });

  it('uses the region outside a settlement', () => {
    const address = { county: 'Highland', state: 'Scotland' };

    expect(parseAddress(address)?.placeName).toBe('Highland');
  });

  it('names a hamlet once', () => {
    expect(parseAddress({ hamlet: 'Wasdale' })?.placeName).toBe('Wasdale');
  });

  it('has no place name without an address', () => {
    expect(parseAddress()?.placeName).toBeNull();
  });

  it('reads "Unable to geocode" as no result', () => {
    expect(
      reverseResponseSchema.parse({ error: 'Unable to geocode' }),
    ).toBeNull();
  });

  it('rejects any other error body', () => {
    const body = { error: 'Database unavailable' };

    expect(reverseResponseSchema.safeParse(body).success).toBe(false);
  });
});
