import * as fc from 'fast-check';

import { decodeSegments, encodeSegments } from './RouteSegmentsBlob';

it('decodes exactly the segments that were encoded', () => {
  const arbitraryNumber = fc.double({ noNaN: true });
  const arbitraryPoint = fc.record({
    lat: arbitraryNumber,
    lon: arbitraryNumber,
    altM: fc.option(arbitraryNumber),
  });
  const property = fc.property(fc.array(fc.array(arbitraryPoint)), (segments) => {
    expect(decodeSegments(encodeSegments(segments))).toEqual(segments);
  });
  fc.assert(property, { seed: 1 });
});
