import type { ComponentType, ReactElement } from 'react';
import * as services from './services';

// Metro gives a module with no exports a `default` of its own.
const listed = Object.entries<ComponentType>(services).filter(([name]) => name !== 'default');

/** Mounted once navigation is ready, so a service may use `navigationRef` at once. */
export function SignedInServices(): ReactElement {
  return (
    <>
      {listed.map(([name, Service]) => (
        <Service key={name} />
      ))}
    </>
  );
}
