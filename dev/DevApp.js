import { useState } from 'react';

import { App } from '@/app/App';

import { devServices } from './devServices';
import { PhoneFrame } from './PhoneFrame';
import { SampleDataBar } from './SampleDataBar';

export function DevApp() {
  // A new key restarts App, so that it leaves onboarding once sample data is loaded.
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <PhoneFrame>
      <SampleDataBar onLoaded={() => setLaunchCount(launchCount + 1)} />
      <App key={launchCount} services={devServices} />
    </PhoneFrame>
  );
}
