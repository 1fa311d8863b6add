import {createRoot} from 'react-dom/client';

import {createRuntime} from '@/services/createRuntime';

import {DEMO_DRIVE_URL} from '../tile-server/environment';
import {createPreviewServices} from './createPreviewServices';
import {LocationSimulator} from './LocationSimulator';
import Preview from './Preview';

async function startPreview(): Promise<void> {
  const demoDriveResponse = await fetch(DEMO_DRIVE_URL);
  const services = createPreviewServices();
  const simulator = new LocationSimulator(
    services,
    await demoDriveResponse.json(),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview
      services={services}
      runtime={createRuntime(services)}
      simulator={simulator}
    />,
  );
}

startPreview();
