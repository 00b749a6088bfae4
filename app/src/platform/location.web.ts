import type { Point } from '@social-commerce/domain/search/distance';

export function currentPosition(): Promise<Point | 'denied'> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) =>
        error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(new Error(error.message)),
      { enableHighAccuracy: true },
    );
  });
}
