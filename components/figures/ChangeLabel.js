import { StyleSheet } from 'react-native';

import { classifyChange } from '@/domain/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const SURFACE_COLORS = { favourable: 'success', unfavourable: 'danger', neutral: 'textSecondary' };
const HEADER_COLORS = {
  favourable: 'headerSuccess',
  unfavourable: 'headerDanger',
  neutral: 'headerTextSecondary',
};

/** Returns the colour token for a signed change in the metric metricId. */
export function getChangeColor(metricId, change, isOnHeader = false) {
  return (isOnHeader ? HEADER_COLORS : SURFACE_COLORS)[classifyChange(metricId, change)];
}

/** Shows text, which is the magnitude of change, with an arrow for its sign. */
export function ChangeLabel({ metricId, change, text, isOnHeader }) {
  const color = getChangeColor(metricId, change, isOnHeader);
  return (
    <Row style={styles.label}>
      {change !== 0 && (
        <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={12} color={color} />
      )}
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { gap: 2 },
  text: { flexShrink: 1 },
});
