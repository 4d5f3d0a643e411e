import type { cityMapping } from 'city-timezones';

import type { SearchResult } from '~/services/geocoder';

import { foldText } from '~/lib/text/foldText';

export type City = (typeof cityMapping)[number];

// city-timezones drops the accents of most city names. These are the larger ones, by ISO 3166-1 country code.
const ACCENTED_NAMES: Record<string, string> = {
  BRA: 'Belém,Brasília,Cuiabá,Florianópolis,Foz do Iguaçu,Goiânia,João Pessoa,Maceió,Niterói,Nova Iguaçu,Ribeirão Preto,Santo André,São Carlos,São João da Boa Vista,São João del Rei,São José do Rio Preto,São José dos Campos,São José dos Pinhais,São Mateus,Uberlândia',
  CMR: 'Yaoundé',
  COL: 'Bogotá,Cúcuta,Ibagué,Medellín,Montería,Popayán',
  ESP: 'Córdoba,Gijón,Málaga',
  FRA: 'Besançon,Nîmes,Orléans,Saint-Étienne',
  MDA: 'Chișinău',
  MEX: 'Cancún,Culiacán,León,Nezahualcóyotl,Torreón,Tuxtla Gutiérrez',
  POL: 'Białystok,Gdańsk,Łódź,Poznań,Wrocław',
  ROU: 'Brașov,Constanța,Galați,Iași,Timișoara',
  STP: 'São Tomé',
  TGO: 'Lomé',
  TUR: 'Diyarbakır,Eskişehir,İzmir,Şanlıurfa',
};

const NON_ASCII = /[^ -~]/;

/** Province names keep their accents, so a city that shares its name with its province takes that spelling. */
function getAccentedName({ city, province, iso3 }: City): string {
  const foldedName = foldText(city);
  const listedNames = ACCENTED_NAMES[iso3]?.split(',') ?? [];

  return (
    [...listedNames, city, province].find(
      name => NON_ASCII.test(name) && foldText(name) === foldedName,
    ) ?? city
  );
}

export function describeCity(city: City): SearchResult {
  // A "?" in the data replaces a letter that was lost in an encoding conversion.
  const hasUsefulProvince =
    !city.province.includes('?') &&
    foldText(city.province) !== foldText(city.city);
  const addressParts = [hasUsefulProvince && city.province, city.country];

  return {
    name: getAccentedName(city),
    address: addressParts.filter(Boolean).join(', '),
    lat: city.lat,
    lon: city.lng,
  };
}
