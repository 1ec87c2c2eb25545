import type { SourceEntry } from '../../types/city.types';

const PBF_FORMATS = ['pbf', 'osm-pbf', 'osm.pbf'];
const JSON_FORMATS = ['overpass', 'overpass-json', 'geojson', 'json'];

export function isPbfSource({ source, format }: SourceEntry): boolean {
  if (format === undefined) {
    return /\.pbf($|[?#])/i.test(source);
  }
  if (!PBF_FORMATS.includes(format) && !JSON_FORMATS.includes(format)) {
    throw new Error(`format must be pbf, overpass or geojson, not "${format}"`);
  }
  return PBF_FORMATS.includes(format);
}
