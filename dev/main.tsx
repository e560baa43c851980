import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserServices } from './browserServices';

createRoot(document.getElementById('root')!).render(
  <App apiUrl={`${location.origin}/api`} nativeServices={browserServices} />,
);
