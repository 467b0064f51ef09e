import './styles/global.css';
import type { PrintState } from '@advent/domain/album';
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

/** The server's Chromium waits for `data-print-state` before it prints. */
function preparePrint({ album }: PrintState, container: HTMLElement): void {
  const { dataset } = document.documentElement;
  import('./album/print/print-album')
    .then(({ renderPrintAlbum }) => renderPrintAlbum(album, container))
    .then(
      () => (dataset.printState = 'ready'),
      (error: unknown) => (dataset.printState = String(error)),
    );
}

const initialState = JSON.parse(getRequiredElement('page-state').textContent) as PageState | PrintState;
const container = getRequiredElement('app');
container.replaceChildren();
if (initialState.access === 'print') preparePrint(initialState, container);
else render(<App initialState={initialState} />, container);
