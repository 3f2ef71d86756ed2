import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { LineString, MultiLineString } from 'geojson';

import type { TestPhone } from './TestPhone';

/**
 * Reads the tracks of the last shared file with a parser that shares no code with the app. Each
 * point is `[lon, lat, altM]`. The parser drops a segment of one point.
 */
export function parseSharedGpx(phone: TestPhone) {
  const parser = new DOMParser({
    errorHandler: (_level: string, message: string) => {
      throw new Error(message);
    },
  });
  const { features } = gpx(parser.parseFromString(phone.readSharedFile().text, 'text/xml'));
  return features.map(({ geometry, properties }) => {
    const line = geometry as LineString | MultiLineString;
    return {
      name: properties?.name as string,
      segments: line.type === 'LineString' ? [line.coordinates] : line.coordinates,
      times: properties?.coordinateProperties.times.flat() as string[],
    };
  });
}
