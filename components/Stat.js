import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { FittedText } from './FittedText';
import { Column, Row } from './Stack';

/**
 * A captioned figure in a Row of figures, taking `flex` shares of its width. exactValue replaces
 * an abbreviated value in the accessibility label.
 */
export function Stat({
  label,
  value,
  exactValue = value,
  variant = 'number',
  align = 'left',
  flex = 1,
  dotColor,
  isOnHeader = false,
  testID,
}) {
  return (
    <Column accessible role="group" aria-label={`${label} ${exactValue}`} style={{ flex }}>
      <Row gap="xs" justify={align === 'right' ? 'flex-end' : 'flex-start'}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText
          variant="caption"
          color={isOnHeader ? 'headerTextSecondary' : 'textSecondary'}
          align={align}
          style={{ flexShrink: 1 }}
        >
          {label}
        </AppText>
      </Row>
      <FittedText
        variant={variant}
        align={align}
        color={isOnHeader ? 'headerText' : 'textPrimary'}
        testID={testID}
      >
        {value}
      </FittedText>
    </Column>
  );
}
