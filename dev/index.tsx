import { createRoot } from 'react-dom/client';
import { Workbench } from './panel/Workbench';
import './preview.css';
import { startPreview } from './startPreview';

const WORKBENCH_MIN_WIDTH = 900;

const parameters = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root')!);

if (innerWidth >= WORKBENCH_MIN_WIDTH && parameters.get('panel') !== 'off') {
  root.render(<Workbench />);
} else {
  root.render(await startPreview(parameters));
}
