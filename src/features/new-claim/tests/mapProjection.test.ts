import { calculateCoordinates, calculateOffset } from '../domain/mapProjection';

const VIEWPORT = { lat: 32.830604, lng: -96.472576, zoom: 20 };
const POINT = { lat: 32.8306603, lng: -96.4724419 };

test('a pixel offset converts to coordinates', () => {
  expect(calculateCoordinates(VIEWPORT, { x: 100, y: -50 })).toEqual({
    lat: expect.closeTo(POINT.lat, 6),
    lng: expect.closeTo(POINT.lng, 6),
  });
});

test('coordinates convert to a pixel offset', () => {
  expect(calculateOffset(VIEWPORT, POINT)).toEqual({
    x: expect.closeTo(100, 0),
    y: expect.closeTo(-50, 0),
  });
});
