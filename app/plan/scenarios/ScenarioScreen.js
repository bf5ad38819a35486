import { useState } from 'react';

import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { Screen } from '@/components/screen/Screen';
import { findTarget } from '@/domain/plans/planTargets';
import { findDefaultTarget } from '@/domain/plans/scenarios';
import { useToday } from '@/hooks/useEnvironment';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadScenario } from './loadScenario';
import { NoChannelState } from '../NoChannelState';
import { Simulator } from './Simulator';

/** route.params is { id } for a saved scenario, { targetId } for a new one, or absent. */
export function ScenarioScreen({ route: { params = {} } }) {
  const [changes, setChanges] = useState({});
  // Every target's baseline is loaded, so that only a change of window runs the query.
  const query = useRepositoryQuery(loadScenario, {
    id: params.id,
    baselineDays: changes.baselineDays,
    today: useToday(),
  });
  const { scenario, targets, baselineDays } = query.data ?? {};
  const isDirty =
    Boolean(scenario) && Object.keys(changes).some((key) => changes[key] !== scenario[key]);
  const { leaveScreen } = useLeaveGuard(isDirty);

  if (params.id && scenario === null) return <MissingRecordScreen recordName="Scenario" />;
  if (!targets?.length) {
    return (
      <Screen title="What if?" query={query}>
        {targets && <NoChannelState returnRouteName="Scenario" />}
      </Screen>
    );
  }

  const target =
    findTarget(targets, changes.targetId ?? scenario?.targetId ?? params.targetId) ??
    findDefaultTarget(targets);
  const inputs = {
    targetType: target.targetType,
    targetId: target.targetId,
    baselineDays,
    budgetChangePct: changes.budgetChangePct ?? scenario?.budgetChangePct ?? 0,
    ctrChangePct: changes.ctrChangePct ?? scenario?.ctrChangePct ?? 0,
  };

  // targetId is recorded with any change, because the default target depends on the window.
  function changeInputs(nextChanges) {
    setChanges((previous) => ({ ...previous, targetId: target.targetId, ...nextChanges }));
  }

  return (
    <Simulator
      query={query}
      target={target}
      inputs={inputs}
      isDirty={isDirty}
      onChange={changeInputs}
      onLeave={() => leaveScreen()}
    />
  );
}
