import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getSatelliteImage, type AddressSuggestion } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';
import type { Coordinates, Viewport } from '../domain/mapProjection';

const PROPERTY_ZOOM = 20;
const NEIGHBORHOOD_ZOOM = 14;
const ZOOM_STEP = 2;
const COUNTRY_VIEWPORT: Viewport = { lat: 38, lng: -96, zoom: 4 };

export type SatelliteMapModel = ReturnType<typeof useSatelliteMap>;

export function useSatelliteMap(location: AddressSuggestion | undefined) {
  const [viewport, setViewport] = useState(() => getInitialViewport(location));
  // An approximate location is not the property's, so it places no pin.
  const [pin, setPin] = useState<Coordinates | null>(location?.is_exact ? location : null);
  const [imageResult, setImageResult] = useState<'loaded' | 'failed' | null>(null);
  const imageQuery = useQuery({
    queryKey: queryKeys.satelliteImage(viewport),
    queryFn: () => getSatelliteImage(viewport),
    staleTime: Infinity,
  });

  function changeZoom(zoomChange: number) {
    const { lat, lng } = pin ?? viewport;
    setImageResult(null);
    setViewport({ lat, lng, zoom: viewport.zoom + zoomChange });
  }

  return {
    viewport,
    pin,
    setPin,
    image: imageQuery.data,
    isLoaded: imageResult === 'loaded',
    hasFailed: imageResult === 'failed' || imageQuery.isError,
    setImageResult,
    reloadImage() {
      setImageResult(null);
      imageQuery.refetch();
    },
    canZoomIn: viewport.zoom < PROPERTY_ZOOM,
    canZoomOut: viewport.zoom > COUNTRY_VIEWPORT.zoom,
    zoomIn: () => changeZoom(ZOOM_STEP),
    zoomOut: () => changeZoom(-ZOOM_STEP),
  };
}

function getInitialViewport(location: AddressSuggestion | undefined): Viewport {
  if (!location) {
    return COUNTRY_VIEWPORT;
  }
  const zoom = location.is_exact ? PROPERTY_ZOOM : NEIGHBORHOOD_ZOOM;
  return { lat: location.lat, lng: location.lng, zoom };
}
