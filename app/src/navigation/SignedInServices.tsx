import type { ComponentType, ReactElement } from 'react';
import * as services from './services';

/** Mounted once navigation is ready, so a service may use `navigationRef` at once. */
export function SignedInServices(): ReactElement {
  return (
    <>
      {Object.entries<ComponentType>(services).map(([name, Service]) => (
        <Service key={name} />
      ))}
    </>
  );
}
