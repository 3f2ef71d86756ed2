import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../ServicesContext';
import type { DateConflict } from '../../../storage/RestoreStaging';
import { formatDate } from '../../../ui/formatTime';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';

const PAGE_SIZE = 20;

interface ConflictListProps {
  conflicts: readonly DateConflict[];
  replacedDates: ReadonlySet<string>;
  onChange: (replacedDates: ReadonlySet<string>) => void;
}

/** Asks, for each day that both sides have, whether the backup's footprint replaces the phone's. */
export function ConflictList({
  conflicts,
  replacedDates,
  onChange,
}: ConflictListProps): ReactElement {
  const { formatter } = useServices().settings;
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  function setReplaced(date: string, isReplaced: boolean): void {
    const otherDates = [...replacedDates].filter((otherDate) => otherDate !== date);
    onChange(new Set(isReplaced ? [...otherDates, date] : otherDates));
  }

  function describeFootprint(distanceM: number, name: string | null): string {
    return formatter.formatDistance(distanceM) + (name === null ? '' : ` · ${name}`);
  }

  return (
    <Section
      title="Different on this phone"
      footnote="A day stays as it is on this phone unless you replace it."
    >
      {conflicts.length > 1 && (
        <SwitchRow
          title={`Replace all ${formatter.formatCount(conflicts.length, 'day')}`}
          isOn={conflicts.every(({ date }) => replacedDates.has(date))}
          onChange={(isOn) => onChange(new Set(isOn ? conflicts.map(({ date }) => date) : []))}
        />
      )}
      {conflicts.slice(0, rowLimit).map((conflict) => (
        <SwitchRow
          key={conflict.date}
          title={`Replace ${formatDate(conflict.date, formatter.locale, DateTime.DATE_MED)}`}
          subtitle={[
            `Phone: ${describeFootprint(conflict.storedDistanceM, conflict.storedName)}`,
            `Backup: ${describeFootprint(conflict.stagedDistanceM, conflict.stagedName)}`,
          ].join('\n')}
          isOn={replacedDates.has(conflict.date)}
          onChange={(isOn) => setReplaced(conflict.date, isOn)}
        />
      ))}
      {conflicts.length > rowLimit && (
        <ListRow title="Show more days" onPress={() => setRowLimit(rowLimit + PAGE_SIZE)} />
      )}
    </Section>
  );
}
