import { SignalsScreen } from './SignalsScreen';

export const signalRoutes = [{ name: 'Signals', component: SignalsScreen }];
