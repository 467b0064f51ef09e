import './styles/global.css';
import type { PageState } from '@advent/domain/schemas/recipient';
import '@fontsource-variable/figtree/wght.css';
import '@fontsource/caveat/500.css';
import '@fontsource/fraunces/600.css';
import { render } from 'preact';
import { App } from './app';

function getRequiredElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

const initialState = JSON.parse(getRequiredElement('page-state').textContent) as PageState;
const container = getRequiredElement('app');
container.replaceChildren();
render(<App initialState={initialState} />, container);
