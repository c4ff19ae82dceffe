import '../fonts.css';
import './panel.css';
import './stage.css';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {openSystem} from '../phone/system';
import {OnePhone} from './OnePhone';
import {TwoPhones} from './TwoPhones';

const wideWindow = matchMedia('(min-width: 780px)');
wideWindow.onchange = () => location.reload();

async function createStage() {
  if (wideWindow.matches) {
    return <TwoPhones systems={{driver: openSystem('driver'), staff: openSystem('staff')}} />;
  }
  const {mountApp} = await import('../phone/mount-app');
  return <OnePhone system={mountApp('driver')} />;
}

void createStage().then(stage =>
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <QueryClientProvider client={new QueryClient()}>{stage}</QueryClientProvider>,
  ),
);
