import type { Coordinates } from '@cityvane/shared';
import type { OsmFeature, OsmTags } from '../../types/place-import.types';
import { hashValue } from '../../utils/hash.utils';
import { toArray, toObject } from './json-value';
import { getCenter, toCoordinates } from './osm-geometry';
import { toOsmTags } from './osm-tags';

/** A MultiPolygon nests its positions in three arrays. */
const MAX_COORDINATE_DEPTH = 3;

function listPositions(
  coordinates: unknown,
  depth = 0,
): (Coordinates | null)[] {
  const items = toArray(coordinates);
  return Array.isArray(items[0]) && depth < MAX_COORDINATE_DEPTH
    ? items.flatMap(item => listPositions(item, depth + 1))
    : [toCoordinates(items[1], items[0])];
}

function getGeometryCenter(geometry: unknown): Coordinates | null {
  const geometries = [geometry, ...toArray(toObject(geometry).geometries)];
  return getCenter(
    geometries.flatMap(part => listPositions(toObject(part).coordinates)),
  );
}

/** Exporters put the id in `@id`, `osm_id` or `id`, and some put the element type beside it. */
function findIdProperty(properties: OsmTags): string | undefined {
  const id = properties['@id'] ?? properties.osm_id ?? properties.id;
  const elementType = properties['@type'] ?? properties.osm_type;
  return id && elementType && /^\d+$/.test(id) ? `${elementType}/${id}` : id;
}

/** Yields one feature at a time, so that a large file's tags are not in memory twice. */
export function* parseGeoJsonFeatures(
  features: unknown[],
): Generator<OsmFeature> {
  for (const { id, geometry, properties } of features.map(toObject)) {
    // osmtogeojson can nest the tags in a property of their own.
    const tags = Object.assign(
      toOsmTags(properties),
      toOsmTags(toObject(properties).tags),
    );
    const point = getGeometryCenter(geometry);
    yield {
      id:
        toOsmTags({ id }).id ??
        findIdProperty(tags) ??
        `feature/${hashValue([tags.name, point])}`,
      tags,
      point,
    };
  }
}
