import fc from 'fast-check';

import { getMapScale } from '@/modules/map/mapScale';
import { assertProperty } from '@/test/support/assertProperty';

const createCamera = (zoom: number) => ({ center: { lat: 0, lon: 0 }, zoom, headingTrueDeg: 0 });

describe('getMapScale', () => {
  it('draws 5 NM as 60.6 pt at zoom 10 on the equator', () => {
    expect(getMapScale(createCamera(10), 'NM')).toEqual({
      distanceNm: 5,
      fractionDigits: 0,
      width: expect.closeTo(60.6, 1),
    });
  });

  it('chooses a round number of the selected unit', () => {
    expect(getMapScale(createCamera(10), 'km').distanceNm * 1.852).toBeCloseTo(10);
  });

  it('asks for decimals below one unit', () => {
    expect(getMapScale(createCamera(16), 'NM').fractionDigits).toBe(2);
  });

  it('keeps the bar between 28 and 72 pt at every zoom', () => {
    assertProperty(
      fc.property(fc.double({ min: 3, max: 17, noNaN: true }), (zoom) => {
        const { width } = getMapScale(createCamera(zoom), 'SM');
        return width >= 28 && width <= 72;
      })
    );
  });
});
