export { RenderErrorScreen as ErrorBoundary } from '../src/navigation/RenderErrorScreen';
export { RootLayout as default } from '../src/navigation/RootLayout';
