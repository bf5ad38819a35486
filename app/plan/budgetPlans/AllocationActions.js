import { useState } from 'react';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import { SectionHeader } from '@/components/SectionHeader';
import { Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { listOptions } from '@/constants/options';
import { requestConfirmation, showToast } from '@/context/feedbackStore';
import { fillFromTemplate } from '@/domain/plans/planForm';
import { hasAmount } from '@/domain/plans/planRows';
import { hasEndedBefore } from '@/domain/plans/planTargets';
import { useFormatter } from '@/hooks/useEnvironment';

import { createTargetOption } from '../targetOptions';

const TEMPLATES = {
  budgets: {
    label: 'Current budgets',
    description: 'Every running budget, scaled to this period',
    icon: 'wallet',
    tone: 'info',
    emptyMessage: 'No budget is running today',
  },
  spend: {
    label: 'Last 30 days’ spend',
    description: 'Each channel’s spend, scaled to this period',
    icon: 'megaphone',
    tone: 'spend',
    emptyMessage: 'No spend in the last 30 days',
  },
};

/** The heading of the rows, with the ways to fill them. data is the result of loadPlanEditor. */
export function AllocationActions({ form, rows, data, onAddRow }) {
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState(null);
  const { amountTexts, periodStart } = form.values;
  const addableTargets = data.targets.filter(
    (target) => !(target.targetId in amountTexts) && !hasEndedBefore(target, periodStart),
  );

  async function fillRows(templateKey) {
    const filledValues = fillFromTemplate(templateKey, form.values, data, formatter);
    if (Object.keys(filledValues.amountTexts).length === 0) {
      showToast({ message: TEMPLATES[templateKey].emptyMessage });
      return;
    }
    if (rows.some(hasAmount) && !(await confirmReplacement())) return;
    form.setValues(filledValues);
  }

  return (
    <>
      <SectionHeader title="Allocations" />
      <Row wraps justify="space-between">
        <TextButton
          label="Start from…"
          icon="flash-outline"
          disabled={form.values.periodEnd < periodStart}
          onPress={() => setOpenSheet('templates')}
        />
        {addableTargets.length > 0 && (
          <TextButton label="Add row" icon="add" onPress={() => setOpenSheet('targets')} />
        )}
      </Row>
      {openSheet === 'templates' && (
        <OptionSheet
          title="Start from"
          options={listOptions(TEMPLATES)}
          onSelect={fillRows}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'targets' && (
        <OptionSheet
          title="Add a channel or campaign"
          options={addableTargets.map(createTargetOption)}
          onSelect={onAddRow}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function confirmReplacement() {
  return requestConfirmation({
    title: 'Replace the rows?',
    message: 'The rows and amounts in this plan will be replaced.',
    confirmLabel: 'Replace',
  });
}
