import type { ReactElement } from 'react';

import { Point } from '@/components/ui/Point';
import { Section } from '@/components/ui/Section';

import { PROTECTION_AREAS, PROTECTIONS } from './protections';

export function ProtectionList({ age }: { age: 'teen' | 'adult' }): ReactElement {
  return (
    <>
      {PROTECTION_AREAS.map((area) => (
        <Section key={area} title={area}>
          {Object.values(PROTECTIONS)
            .filter((protection) => protection.area === area)
            .map(({ icon, [age]: [title, text] }) => (
              <Point key={title} icon={icon} title={title}>
                {text}
              </Point>
            ))}
        </Section>
      ))}
    </>
  );
}
