import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationProvider } from '../types/dependency.types';

const POSITION_OPTIONS: GeoOptions = {
  // With the approximate permission, both systems return a coarser position instead of failing.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: 10_000,
  maximumAge: 60_000,
  // Closing Android's settings dialog counts as a return to the foreground, which requests the
  // position again and would reopen the dialog.
  showLocationDialog: false,
  // Uses GPS alone when Google Location Accuracy is off.
  forceRequestLocation: true,
};

export const locationProvider: LocationProvider = {
  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        POSITION_OPTIONS,
      );
    });
  },
};
