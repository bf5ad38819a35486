import { useRef } from 'react';

import { FormList } from '@/components/screen/FormList';
import { Column } from '@/components/Stack';
import { omitRow } from '@/domain/plans/planForm';
import { calculateUnassignedCents } from '@/domain/plans/planRows';
import { findTarget } from '@/domain/plans/planTargets';

import { AllocationActions } from './AllocationActions';
import { AllocationRow } from './AllocationRow';
import { PlanDetailFields } from './PlanDetailFields';
import { PlanSummary } from './PlanSummary';
import { useRowScrolling } from './useRowScrolling';

/** The scrolling part of the plan form, virtualised by row. data is the result of loadPlanEditor. */
export function AllocationList({ form, rows, data, footerHeight }) {
  const { setValues, values, errors } = form;
  const listRef = useRef(null);
  const { revealRow, handleHeaderLayout, handleScrollFailure } = useRowScrolling(
    listRef,
    form,
    rows,
  );

  // These do not read values, so that a keystroke changes the props of only its own row.
  function changeAmount(targetId, text) {
    setValues(({ amountTexts }) => ({ amountTexts: { ...amountTexts, [targetId]: text } }));
  }

  function removeRow(targetId) {
    setValues(({ amountTexts }) => ({ amountTexts: omitRow(amountTexts, targetId) }));
  }

  function addRow(targetId) {
    changeAmount(targetId, '');
    revealRow(targetId);
  }

  return (
    <FormList
      footerHeight={footerHeight}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.targetId}
      renderItem={({ item: row }) => (
        <AllocationRow
          target={findTarget(data.targets, row.targetId)}
          text={values.amountTexts[row.targetId]}
          error={errors[`amountTexts.${row.targetId}`]}
          unassignedCents={calculateUnassignedCents(row, rows)}
          onChange={changeAmount}
          onRemove={removeRow}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm" onLayout={handleHeaderLayout}>
          <PlanDetailFields form={form} data={data} />
          <AllocationActions form={form} rows={rows} data={data} onAddRow={addRow} />
        </Column>
      }
      ListFooterComponent={<PlanSummary rows={rows} />}
      onScrollToIndexFailed={handleScrollFailure}
      keyboardDismissMode="on-drag"
    />
  );
}
