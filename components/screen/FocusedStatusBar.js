import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Hidden tabs stay mounted, so only the focused screen may set the status bar style. */
export function FocusedStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
