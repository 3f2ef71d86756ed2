import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { formatAge, formatDuration } from '../../../ui/formatTime';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StatGrid } from '../../../ui/StatGrid';
import { useCopyText } from '../../../ui/useCopyText';
import { useObservedWhileVisible } from '../../../ui/useObservedWhileVisible';
import { useRunAction } from '../../../ui/useRunAction';
import { CoordinateRow } from './CoordinateRow';
import { createPositionMessage } from './createPositionMessage';
import { formatAccuracy } from './formatAccuracy';
import { listCoordinateFormats } from './listCoordinateFormats';
import { LocationAccessBanner } from './LocationAccessBanner';
import { useDisplayedFix } from './useDisplayedFix';

const TITLE = 'My position';
const ACCESS_ADVICE =
  'Tap the notice above to allow precise location. Your coordinates then appear here.';
const FIRST_FIX_ADVICE =
  'Move to where you can see the sky. GPS works without mobile signal, but the first fix can take a few minutes.';

/** The position in every common format, for reading out in an emergency. */
export const PositionScreen = observer(function PositionScreen(): ReactElement {
  const { access, platform, settings, time, tracking } = useServices();
  const { formatter } = settings;
  const runAction = useRunAction();
  const copyText = useCopyText();
  const fix = useDisplayedFix();
  const snapshot = useObservedWhileVisible(() => tracking.snapshot);

  if (!fix) {
    return (
      <Screen title={TITLE}>
        <LocationAccessBanner />
        <EmptyState
          icon="locate"
          title="No GPS fix yet"
          message={access.problem?.preventsRecording ? ACCESS_ADVICE : FIRST_FIX_ADVICE}
        />
      </Screen>
    );
  }

  const createMessage = (): string =>
    createPositionMessage(fix, snapshot, formatter, time.timeZone);
  const footer = (
    <ButtonRow>
      <Button label="Copy" icon="copy-outline" onPress={() => copyText(createMessage())} />
      <Button
        label="Share"
        icon="share-outline"
        variant="primary"
        onPress={() =>
          runAction(() => platform.sharing.shareText(createMessage()), 'Could not share.')
        }
      />
    </ButtonRow>
  );
  const stats = [
    {
      label: snapshot.isAltitudeApproximate ? 'Altitude (approximate)' : 'Altitude',
      value: formatter.formatAltitude(snapshot.altM),
    },
    { label: 'Accuracy', value: formatAccuracy(fix, formatter) },
    { label: 'Fix age', value: formatDuration(fix.ageMs) },
    { label: 'Map datum', value: 'WGS 84' },
  ];

  return (
    <Screen title={TITLE} footer={footer}>
      <LocationAccessBanner />
      {fix.isStale && (
        <Banner
          icon="time"
          title={`Last known position, ${formatAge(fix.ageMs)}`}
          message="Move to where you can see the sky for a new fix."
        />
      )}
      <Section>
        {listCoordinateFormats(fix).map((format, index) => (
          <CoordinateRow
            key={format.name}
            format={format}
            isPrimary={index === 0}
            isStale={fix.isStale}
          />
        ))}
      </Section>
      <StatGrid stats={stats} />
    </Screen>
  );
});
