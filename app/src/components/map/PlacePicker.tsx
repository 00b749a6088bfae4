import type { Point } from '@social-commerce/domain/search/distance';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { SheetWindow } from '@/components/ui/SheetWindow';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { nearestTown } from '@/lib/places';
import { ISLAND_CENTRE, TOWNS } from '@/lib/towns';
import { canDrawMap, MapCanvas } from '@/platform/map/MapCanvas';
import { MAPBOX_TOKEN, type MapCamera } from '@/platform/map/mapProps';
import { ThemeScope } from '@/theme/ThemeScope';
import { useTheme } from '@/theme/useTheme';

import { PinGlyph } from './PinGlyph';
import { useLocate } from './useLocate';

interface Props {
  title: string;
  start: Point | null;
  /** Why the place must be chosen by hand. */
  problem?: string;
  /** Offers no "use my location", and has the member confirm that the place is public. */
  publicPlaceOnly?: boolean;
  onPick: (point: Point) => void;
  onClose: () => void;
}

const CLOSE_UP = MAPBOX_TOKEN ? 15 : 11.5;
const TOWN_CHOICES = TOWNS.map(({ label }) => ({ value: label, label }));

/** Covers the screen while it is mounted. The pin stays in the middle, and the map moves beneath it. */
export function PlacePicker({
  title,
  start,
  publicPlaceOnly,
  onPick,
  onClose,
  ...given
}: Props): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [locate, locating] = useLocate();
  const [problem, setProblem] = useState(given.problem);
  const [camera, setCamera] = useState<MapCamera>({
    center: start ?? ISLAND_CENTRE,
    zoom: start ? CLOSE_UP : 9.8,
  });
  const [shown, setShown] = useState(camera);
  const [confirmed, setConfirmed] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);

  // Without a map, the middle of the island is nobody's choice.
  const chosen = canDrawMap || shown.center !== ISLAND_CENTRE;

  function goTo(center: Point, zoom = Math.max(shown.zoom, CLOSE_UP)): void {
    setCamera({ center, zoom });
    setShown({ center, zoom });
  }

  async function goToDevice(): Promise<void> {
    const located = await locate();
    setProblem(located.problem);
    if (located.point) goTo(located.point);
  }

  function pick(): void {
    const { lat, lng } = shown.center;
    onPick({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });
  }

  return (
    <SheetWindow label={title} onClose={onClose}>
      <ThemeScope scheme={scheme} className="flex-1 bg-page">
        <View
          className="w-full max-w-column flex-1 self-center"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <FormHeader
            title={title}
            onCancel={onClose}
            action={{ label: 'Done', onPress: pick, disabled: !chosen || (publicPlaceOnly && !confirmed) }}
          />
          {canDrawMap && (
            <View className="min-h-48 flex-1">
              <MapCanvas
                label="Map"
                camera={camera}
                onMoved={setShown}
                onPress={(point) => goTo(point, shown.zoom)}
              />
              <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
                <PinGlyph />
              </View>
            </View>
          )}
          <ScrollView className="grow-0 border-t border-divider" contentContainerClassName="gap-2 py-3">
            {problem && <Notice tone="warning" message={problem} className="mx-4" />}
            <Text variant="small" tone="secondary" className="px-4">
              {canDrawMap
                ? 'Drag or tap the map to move the pin, or start from a town.'
                : 'This version of the app has no map. Choose the nearest town.'}
            </Text>
            <View className={classes(!canDrawMap && 'px-4')}>
              <ChipGroup
                label="Town"
                options={TOWN_CHOICES}
                value={
                  shown.center === ISLAND_CENTRE || shown.zoom < CLOSE_UP
                    ? undefined
                    : nearestTown(shown.center)
                }
                onChange={(label) => goTo(TOWNS.find((town) => town.label === label) ?? ISLAND_CENTRE)}
                scrollable={canDrawMap}
              />
            </View>
            <View className="px-4">
              {publicPlaceOnly ? (
                <Checkbox
                  label="This is a public meeting place"
                  description="Somewhere busy, like a mall or a library. Not your home or your school."
                  value={confirmed}
                  onChange={setConfirmed}
                />
              ) : (
                <Button
                  label="Use my location"
                  icon="my-location"
                  variant="outline"
                  loading={locating}
                  onPress={() => void goToDevice()}
                />
              )}
            </View>
          </ScrollView>
        </View>
      </ThemeScope>
    </SheetWindow>
  );
}
