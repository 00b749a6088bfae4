import type { Pin } from '@social-commerce/domain/listings/pin';
import type { Point } from '@social-commerce/domain/search/distance';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { useMe } from '@/hooks/useSession';
import { labelAfterMove } from '@/lib/places';

import { PinMap } from './PinMap';
import { PlacePicker } from './PlacePicker';
import { useLocate } from './useLocate';

interface Props {
  value: Pin | null;
  onChange: (pin: Pin | null) => void;
  error?: string;
}

export function PinField({ value, onChange, error }: Props): ReactElement {
  const { pinOwnLocation } = useMe().abilities;
  const [locate, locating] = useLocate();
  const [picking, setPicking] = useState<{ problem?: string }>();

  // A fix can take seconds, and the form may have moved on by then.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });

  function place(point: Point): void {
    setPicking(undefined);
    onChange({ ...point, label: labelAfterMove(value?.label ?? '', point) });
  }

  async function placeOnDevice(): Promise<void> {
    const { point, problem } = await locate();
    if (latest.current.value) return;
    if (point) latest.current.onChange({ ...point, label: labelAfterMove('', point) });
    else setPicking({ problem });
  }

  const hint = pinOwnLocation
    ? 'Buyers see only the area until you accept their order.'
    : 'Choose a public meeting place, not your home or school.';
  return (
    <View className="gap-4">
      <FieldFrame label="Pickup pin (optional)" hint={hint} error={error}>
        {value && <PinMap pin={value} exact />}
        <View className="flex-row flex-wrap gap-2">
          {!value && pinOwnLocation && (
            <Button
              label="Use my location"
              icon="my-location"
              variant="outline"
              size="sm"
              loading={locating}
              onPress={() => void placeOnDevice()}
            />
          )}
          <Button
            label={value ? 'Move pin' : 'Place a pin'}
            icon="place"
            variant="outline"
            size="sm"
            onPress={() => setPicking({})}
          />
          {value && <Button label="Remove pin" variant="ghost" size="sm" onPress={() => onChange(null)} />}
        </View>
      </FieldFrame>
      {value && (
        <TextField
          label="Name of the area"
          hint="Everyone sees this, so leave out the street address."
          value={value.label}
          maxCharacters={80}
          onChangeText={(label) => onChange({ ...value, label })}
        />
      )}
      {picking && (
        <PlacePicker
          title="Pickup pin"
          start={value}
          problem={picking.problem}
          publicPlaceOnly={!pinOwnLocation}
          onPick={place}
          onClose={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}
