import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import {
  createPreviewServices,
  type PreviewServices,
} from './createPreviewServices';
import { DevPanel } from './DevPanel';
import { setFontScale } from './fontScale';
import { applySeedParameters } from './seeds';

declare global {
  interface Window {
    /** Lets end-to-end tests control the stand-ins and open a screen directly. */
    preview: {
      services: PreviewServices;
      navigationRef: typeof navigationRef;
      setFontScale: typeof setFontScale;
    };
  }
}

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with the id "${id}".`);
  }
  return element;
}

export async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  await applySeedParameters(services);
  await Promise.all([...document.fonts].map(font => font.load()));
  window.preview = { services, navigationRef, setFontScale };
  createRoot(getElement('app')).render(<App services={services} />);
  createRoot(getElement('panel')).render(
    <DevPanel purchases={services.purchases} />,
  );
}
