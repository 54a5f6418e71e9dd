import { OperatorProblem } from '../../../settings';
import { fieldReader, type FileRecord } from './records';

/** Longitude, then latitude, as GeoJSON has it. */
type Position = [lng: unknown, lat: unknown];

type Entry = Record<string, unknown>;

function entryOf(value: unknown): Entry {
  return typeof value === 'object' && value !== null ? (value as Entry) : {};
}

function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** A single value stays as it was written, so that a bad one can be quoted. */
function middleOf(values: unknown[]): unknown {
  if (values.length < 2) return values[0];
  const sorted = Float64Array.from(values, (value) =>
    typeof value === 'object' ? NaN : Number(value)
  ).sort();
  return ((sorted.at(0) ?? NaN) + (sorted.at(-1) ?? NaN)) / 2;
}

/** An outline's pin is the middle of the box around it. */
function recordOf(place: string, tags: Entry, outline: Position[]): FileRecord {
  const named = [
    ...(outline.length > 0
      ? ([
          ['lat', middleOf(outline.map(([, lat]) => lat))],
          ['lon', middleOf(outline.map(([lng]) => lng))],
        ] as const)
      : []),
    ...Object.entries(tags),
  ];
  return {
    place,
    fields: fieldReader(named.map(([name]) => name))(
      named.map(([, value]) => value)
    ),
  };
}

function positionsIn(coordinates: unknown): Position[] {
  const list = listOf(coordinates);
  if (Array.isArray(list[0])) return list.flatMap(positionsIn);
  return list.length > 0 ? [[list[0], list[1]]] : [];
}

function readFeature(feature: Entry, at: number): FileRecord {
  const geometry = entryOf(feature.geometry);
  const properties = entryOf(feature.properties);
  const shapes = [geometry, ...listOf(geometry.geometries).map(entryOf)];
  return recordOf(
    `feature ${at + 1}`,
    { ...properties, ...entryOf(properties.tags) },
    shapes.flatMap((shape) => positionsIn(shape.coordinates))
  );
}

function readOverpass(elements: Entry[]): FileRecord[] {
  const placeOf = (type: unknown, id: unknown): string =>
    `${JSON.stringify(type)}/${JSON.stringify(id)}`.replaceAll('"', '');
  const byPlace = new Map(
    elements.map((element) => [placeOf(element.type, element.id), element])
  );

  /** Whichever the query's `out` gave: a point, a centre, a box, or the ids of the parts. */
  function outlineOf(element: Entry = {}): Position[] {
    const { lat, lon } = entryOf(element.center ?? element);
    if (lat !== undefined) return [[lon, lat]];

    const { minlon, minlat, maxlon, maxlat } = entryOf(element.bounds);
    if (element.bounds)
      return [
        [minlon, minlat],
        [maxlon, maxlat],
      ];

    const parts =
      element.type === 'way'
        ? listOf(element.nodes).map((ref) => ({ type: 'node', ref }))
        : listOf(element.type === 'relation' && element.members).map(entryOf);
    return parts
      .filter(({ type }) => type !== 'relation')
      .flatMap(({ type, ref }) => outlineOf(byPlace.get(placeOf(type, ref))));
  }

  // An element without tags is only a corner of another.
  return elements
    .filter((element) => element.tags)
    .map((element) =>
      recordOf(
        placeOf(element.type, element.id),
        entryOf(element.tags),
        outlineOf(element)
      )
    );
}

/** Overpass JSON or GeoJSON. */
export function readJson(text: string): FileRecord[] {
  let file: Entry;
  try {
    file = entryOf(JSON.parse(text));
  } catch (error) {
    throw new OperatorProblem(
      `It is not valid JSON, or was cut off: ${(error as Error).message}.`
    );
  }

  // Overpass reports a timeout beside what it had found by then.
  if (typeof file.remark === 'string' && file.remark.includes('error')) {
    throw new OperatorProblem(
      `Overpass did not finish its answer: ${file.remark}`
    );
  }
  if (Array.isArray(file.elements))
    return readOverpass(file.elements.map(entryOf));
  if (Array.isArray(file.features))
    return file.features.map(entryOf).map(readFeature);
  if (file.type === 'Feature') return [readFeature(file, 0)];
  throw new OperatorProblem(
    'It is JSON, but has neither Overpass’s "elements" nor GeoJSON’s "features".'
  );
}
