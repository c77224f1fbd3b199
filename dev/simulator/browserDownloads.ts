import type { TextFile } from '@waymeter/mobile/src/platform/fileSaver';
import { watchField, type DeviceStore } from '../fakes/deviceState';

function downloadFile({ name, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Has the browser download each file that the app saves on the simulated device. */
export function downloadSavedFiles(device: DeviceStore): void {
  watchField(device, 'savedFiles', (savedFiles) => {
    const newestFile = savedFiles.at(-1);
    if (newestFile) downloadFile(newestFile);
  });
}
