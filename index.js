import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { deviceServices } from '@/services/deviceServices';

function Spendlight() {
  return <App services={deviceServices} />;
}

registerRootComponent(Spendlight);
