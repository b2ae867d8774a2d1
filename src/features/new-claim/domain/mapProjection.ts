export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Viewport extends Coordinates {
  zoom: number;
}

/** Map pixels from the viewport's center. `y` grows downward. */
export interface PixelOffset {
  x: number;
  y: number;
}

const TILE_SIZE = 256;

export function calculateOffset(viewport: Viewport, point: Coordinates): PixelOffset {
  const center = projectToWorld(viewport, viewport.zoom);
  const target = projectToWorld(point, viewport.zoom);
  return { x: target.x - center.x, y: target.y - center.y };
}

export function calculateCoordinates(viewport: Viewport, offset: PixelOffset): Coordinates {
  const worldSize = TILE_SIZE * 2 ** viewport.zoom;
  const center = projectToWorld(viewport, viewport.zoom);
  const latitudeRadians = Math.atan(
    Math.sinh(Math.PI * (1 - (2 * (center.y + offset.y)) / worldSize)),
  );
  return {
    lat: (latitudeRadians * 180) / Math.PI,
    lng: 360 * ((center.x + offset.x) / worldSize - 0.5),
  };
}

/** The Web Mercator projection. */
function projectToWorld({ lat, lng }: Coordinates, zoom: number) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const sine = Math.sin((lat * Math.PI) / 180);
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)),
  };
}
