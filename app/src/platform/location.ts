import type { Point } from '@social-commerce/domain/search/distance';
import * as Location from 'expo-location';

/** Asks for permission if need be. It rejects when the device has no fix. */
export async function currentPosition(): Promise<Point | 'denied'> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}
