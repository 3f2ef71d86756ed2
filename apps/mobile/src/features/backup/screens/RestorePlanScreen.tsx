import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useRunAction } from '../../../ui/useRunAction';
import type { RestorePlan } from '../RestoreStore';
import { AdditionList } from './AdditionList';
import { ConflictList } from './ConflictList';
import { formatBackupDate } from './formatBackupDate';

export const RestorePlanScreen = observer(function RestorePlanScreen({
  plan,
}: {
  plan: RestorePlan;
}): ReactElement {
  const services = useServices();
  const runAction = useRunAction();
  const [replacedDates, setReplacedDates] = useState<ReadonlySet<string>>(new Set());
  const [restoresSettings, setRestoresSettings] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const { restore, settings, stormAlert } = services;
  const additionCount = plan.newDates.length + plan.newRouteCount + plan.newWaypointCount;
  const hasChanges =
    additionCount > 0 || replacedDates.size > 0 || (plan.hasDifferentSettings && restoresSettings);

  function confirmRestore(): void {
    runAction(async () => {
      const wasStormAlertEnabled = stormAlert.isEnabled;
      restore.confirmRestore({ replacedDates, restoresSettings });
      if (stormAlert.isEnabled && !wasStormAlertEnabled) await stormAlert.requestNotifications();
    }, 'Could not finish the restore.');
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" onPress={() => restore.resetRestore()} />
      <Button
        label="Restore"
        variant="primary"
        isDisabled={!hasChanges}
        onPress={replacedDates.size > 0 ? (): void => setIsConfirming(true) : confirmRestore}
      />
    </ButtonRow>
  );
  return (
    <Screen title={`Backup of ${formatBackupDate(plan.createdAt, services)}`} footer={footer}>
      <AdditionList plan={plan} isEmpty={additionCount === 0} />
      {plan.conflicts.length > 0 && (
        <ConflictList
          conflicts={plan.conflicts}
          replacedDates={replacedDates}
          onChange={setReplacedDates}
        />
      )}
      {plan.hasDifferentSettings && (
        <Section>
          <SwitchRow
            title="Use the backup’s settings"
            subtitle="Units, theme, map and recording"
            isOn={restoresSettings}
            onChange={setRestoresSettings}
          />
        </Section>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Replace ${settings.formatter.formatCount(replacedDates.size, 'day')}?`}
          message="This phone’s recording is deleted, and the backup’s takes its place. It cannot be undone."
          confirmLabel="Replace"
          onConfirm={confirmRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
});
