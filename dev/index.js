import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../app/App';
import { applyPreviewOptions } from './applyPreviewOptions';
import { createPreviewServices } from './createPreviewServices';

async function startPreview() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createPreviewServices(options);
  await applyPreviewOptions(services, options);
  // Lets the browser's console and Playwright control the fakes.
  window.okapiServices = services;

  const { DialogHost } = services.dialogs;
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogHost />
    </>
  ));
}

startPreview();
