import '../global.css';
import './preview.css';

import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {ControlPanel} from './controls/ControlPanel';
import {FixPlayer} from './FixPlayer';
import {createFakeKeyValueStore} from './services/createFakeKeyValueStore';
import {createPreviewServices} from './services/createPreviewServices';

function getElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id=${elementId}`);
  }
  return element;
}

const keyValueStore = createFakeKeyValueStore('app/');
const fixPlayer = new FixPlayer(keyValueStore);
const services = await createPreviewServices(keyValueStore, fixPlayer);

createRoot(getElement('app')).render(<App services={services} />);
createRoot(getElement('controls')).render(
  <ControlPanel services={services} fixPlayer={fixPlayer} />,
);
