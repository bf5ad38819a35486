import { AppText } from '@/components/AppText';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Column, Row } from '@/components/Stack';
import { describeTarget } from '@/domain/plans/planTargets';

/** The first line of a card about a target. children is a trailing control or badge. */
export function TargetHeading({ target, title, subtitle, children }) {
  return (
    <Row gap="md">
      <ChannelIcon source={target} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title ?? target.name}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {subtitle ?? describeTarget(target)}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
