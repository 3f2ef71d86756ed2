import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { formatDate } from '../../../ui/formatTime';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { RestorePlan } from '../RestoreStore';

interface AdditionListProps {
  plan: RestorePlan;
  isEmpty: boolean;
}

function formatDateRange(dates: readonly string[], locale: string): string {
  return dates
    .filter((_, index) => index === 0 || index === dates.length - 1)
    .map((date) => formatDate(date, locale, DateTime.DATE_MED))
    .join(' – ');
}

export function AdditionList({ plan, isEmpty }: AdditionListProps): ReactElement {
  const { formatter } = useServices().settings;
  const { identicalFootprintCount, newDates, newRouteCount, newWaypointCount } = plan;
  const footnote = `Already on this phone: ${formatter.formatCount(identicalFootprintCount, 'footprint')}.`;
  return (
    <Section title="Will be added" footnote={identicalFootprintCount > 0 ? footnote : undefined}>
      {isEmpty && <ListRow icon="checkmark-circle-outline" title="Nothing new" />}
      {newDates.length > 0 && (
        <ListRow
          icon="footsteps-outline"
          title={formatter.formatCount(newDates.length, 'footprint')}
          subtitle={formatDateRange(newDates, formatter.locale)}
        />
      )}
      {newRouteCount > 0 && (
        <ListRow icon="trail-sign-outline" title={formatter.formatCount(newRouteCount, 'route')} />
      )}
      {newWaypointCount > 0 && (
        <ListRow
          icon="location-outline"
          title={formatter.formatCount(newWaypointCount, 'waypoint')}
        />
      )}
    </Section>
  );
}
