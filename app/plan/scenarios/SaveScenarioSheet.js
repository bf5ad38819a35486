import { useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { scenarioShape } from '@/domain/schemas';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

/** Names and saves scenario. One that has an id is updated, or saved as a new one. */
export function SaveScenarioSheet({ scenario, onSaved, onClose }) {
  return (
    <Sheet title={scenario.id ? 'Update scenario' : 'Name this scenario'} onClose={onClose}>
      <NameForm scenario={scenario} onSaved={onSaved} />
    </Sheet>
  );
}

function NameForm({ scenario, onSaved }) {
  const { mutate, errorMessage } = useRepositoryMutation();
  const [nameText, setNameText] = useState(scenario.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { data: name, error } = scenarioShape.name.safeParse(nameText);

  async function saveScenario(id) {
    setHasSubmitted(true);
    if (error) return;
    const { isSuccess } = await mutate((repository) =>
      repository.saveScenario({ ...scenario, id, name }),
    );
    if (isSuccess) onSaved();
  }

  return (
    <>
      <TextField
        label="Name"
        value={nameText}
        error={hasSubmitted ? error?.issues[0].message : undefined}
        onChange={setNameText}
        onSubmitEditing={() => saveScenario(scenario.id)}
        enterKeyHint="done"
        selectTextOnFocus
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={scenario.id ? 'Update' : 'Save'} onPress={() => saveScenario(scenario.id)} />
      {scenario.id && (
        <Button label="Save as new" variant="secondary" onPress={() => saveScenario(null)} />
      )}
    </>
  );
}
