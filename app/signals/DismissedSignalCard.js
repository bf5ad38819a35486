import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { showToast } from '@/context/feedbackStore';
import { describeSignal } from '@/domain/signals/describeSignal';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

export function DismissedSignalCard({ signal }) {
  const formatter = useFormatter();
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });
  const { title, icon } = describeSignal(signal, formatter);

  async function restoreSignal() {
    const { isSuccess } = await mutate((repository) => repository.restoreSignal(signal));
    if (isSuccess) showToast({ message: 'Signal restored' });
  }

  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={`Hidden until ${formatter.formatDate(signal.dismissedUntil)}`}
        trailing={
          <TextButton label="Restore" aria-label={`Restore: ${title}`} onPress={restoreSignal} />
        }
      />
    </Card>
  );
}
