import type { Coordinates } from '@cityvane/shared';
import { compact } from 'es-toolkit';
import type { OsmFeature } from '../../types/place-import.types';
import { toArray, toObject, type JsonObject } from './json-value';
import { getCenter, toCoordinates } from './osm-geometry';
import { toOsmTags } from './osm-tags';

type ElementIndex = Map<string, JsonObject>;

/** Returns '' unless the values identify an OpenStreetMap element. */
function toElementId(type: unknown, id: unknown): string {
  const isKnownType = type === 'node' || type === 'way' || type === 'relation';
  return isKnownType && Number.isSafeInteger(id) ? `${type}/${id}` : '';
}

/** Reads what `out`, `out center`, `out geom` and `out bb` write on the element itself. */
function listInlinePoints(element: JsonObject): Coordinates[] {
  const { minlat, minlon, maxlat, maxlon } = toObject(element.bounds);
  return compact([
    ...[element, element.center, ...toArray(element.geometry)]
      .map(toObject)
      .map(({ lat, lon }) => toCoordinates(lat, lon)),
    toCoordinates(minlat, minlon),
    toCoordinates(maxlat, maxlon),
  ]);
}

function listWayNodePoints(
  way: JsonObject,
  elementIndex: ElementIndex,
): Coordinates[] {
  return toArray(way.nodes).flatMap(nodeId =>
    listInlinePoints(elementIndex.get(toElementId('node', nodeId)) ?? {}),
  );
}

function listMemberPoints(
  relation: JsonObject,
  elementIndex: ElementIndex,
): Coordinates[] {
  return toArray(relation.members)
    .map(toObject)
    .flatMap(member => [
      member,
      elementIndex.get(toElementId(member.type, member.ref)) ?? {},
    ])
    .flatMap(part => [
      ...listInlinePoints(part),
      ...listWayNodePoints(part, elementIndex),
    ]);
}

/** Elements without tags only give coordinates to the ways and relations that refer to them. */
export function* parseOverpassElements(
  values: unknown[],
): Generator<OsmFeature> {
  const elements = values.map(toObject);
  const elementIndex: ElementIndex = new Map(
    elements.map(element => [toElementId(element.type, element.id), element]),
  );
  for (const element of elements.filter(({ tags }) => tags !== undefined)) {
    yield {
      id: toElementId(element.type, element.id),
      tags: toOsmTags(element.tags),
      point:
        getCenter(listInlinePoints(element)) ??
        getCenter(listWayNodePoints(element, elementIndex)) ??
        getCenter(listMemberPoints(element, elementIndex)),
    };
  }
}
