import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { BUDGET_CHANGE_PCT_LIMITS, CTR_CHANGE_PCT_LIMITS } from '@/constants/limits';
import { showToast } from '@/context/feedbackStore';
import { appendNameSuffix } from '@/domain/names';
import { projectTotals } from '@/domain/plans/projection';
import { isLargeIncrease } from '@/domain/plans/scenarios';

import { DeleteScenarioButton } from './DeleteScenarioButton';
import { NotEnoughDataState } from './NotEnoughDataState';
import { PctSlider } from './PctSlider';
import { ProjectionHeadline } from './ProjectionHeadline';
import { ProjectionTable } from './ProjectionTable';
import { SaveScenarioSheet } from './SaveScenarioSheet';
import { ScenarioPickers } from './ScenarioPickers';

/** inputs holds a scenario's fields except its name, and target carries its baseline totals. */
export function Simulator({ query, target, inputs, isDirty, onChange, onLeave }) {
  const { scenario, targets } = query.data;
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const projection = projectTotals(target, inputs);

  function handleSaved() {
    setIsSaveSheetOpen(false);
    showToast({ message: 'Scenario saved in the Plan tab' });
    onLeave();
  }

  return (
    <Screen
      title={scenario?.name ?? 'What if?'}
      query={query}
      actions={scenario && <DeleteScenarioButton scenario={scenario} onDeleted={onLeave} />}
      header={
        <>
          <ScenarioPickers
            targets={targets}
            inputs={inputs}
            savedBaselineDays={scenario?.baselineDays}
            onChange={onChange}
          />
          {projection && (
            <ProjectionHeadline isOnHeader baseline={target} projection={projection} />
          )}
        </>
      }
      footer={
        (projection || isDirty) && (
          <Button
            label={scenario ? 'Update scenario' : 'Save scenario'}
            onPress={() => setIsSaveSheetOpen(true)}
          />
        )
      }
    >
      {projection ? (
        <>
          <Card>
            <PctSlider
              label="Budget change"
              limits={BUDGET_CHANGE_PCT_LIMITS}
              value={inputs.budgetChangePct}
              onChange={(budgetChangePct) => onChange({ budgetChangePct })}
            />
            <PctSlider
              label="CTR change"
              limits={CTR_CHANGE_PCT_LIMITS}
              value={inputs.ctrChangePct}
              onChange={(ctrChangePct) => onChange({ ctrChangePct })}
            />
          </Card>
          <ProjectionTable baseline={target} projection={projection} />
          {isLargeIncrease(inputs.budgetChangePct) && (
            <Notice
              tone="warning"
              message="With an increase this large, real returns usually fall short of a straight line."
            />
          )}
          <Notice message="Assumes new spend performs like the baseline, and extra clicks convert at the same rate." />
        </>
      ) : (
        <NotEnoughDataState
          target={target}
          baselineDays={inputs.baselineDays}
          onChangeBaselineDays={(baselineDays) => onChange({ baselineDays })}
        />
      )}
      {isSaveSheetOpen && (
        <SaveScenarioSheet
          scenario={{ name: appendNameSuffix(target.name, ' scenario'), ...scenario, ...inputs }}
          onSaved={handleSaved}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
