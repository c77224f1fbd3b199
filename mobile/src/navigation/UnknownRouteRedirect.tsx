import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function UnknownRouteRedirect(): ReactElement {
  return <Redirect href="/" />;
}
