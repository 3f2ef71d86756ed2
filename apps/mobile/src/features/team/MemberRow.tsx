import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Figure } from '../../ui/Figure';
import { formatBearing, formatSpokenBearing } from '../../ui/formatBearing';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { NO_VALUE } from '../../ui/UnitFormatter';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { describeMemberAge } from './describeMemberAge';
import { describeOffset } from './describeOffset';
import { LastPositionRow } from './LastPositionRow';
import { showMemberOnCompass } from './showMemberOnCompass';
import type { TeamMember } from './TeamMember';
import type { TeamSession } from './TeamSession';

const ARROW_SIZE = 40;

interface MemberRowProps {
  session: TeamSession;
  member: TeamMember;
  /** The direction that is up on the screen. */
  headingDeg: number;
}

export const MemberRow = observer(function MemberRow({
  session,
  member,
  headingDeg,
}: MemberRowProps): ReactElement {
  const services = useServices();
  const { ownPosition, age, positionAgeMs } = useObservedWhileVisible(() => ({
    ownPosition: session.ownPosition,
    age: describeMemberAge(member),
    positionAgeMs: member.positionAgeMs,
  }));
  const { isInContact, position } = member;
  const label = session.roster.getLabel(member);
  const offset =
    ownPosition && position && describeOffset(ownPosition, position, services.settings.formatter);
  const spokenOffset = offset
    ? [offset.distance, formatSpokenBearing(offset.bearingDeg), offset.height]
    : [];
  const textColor = isInContact ? 'text' : 'secondaryText';

  return (
    <>
      <Touchable
        label={[label, ...spokenOffset, age].filter(Boolean).join(', ')}
        accessibilityHint="Points the compass at this teammate"
        onPress={() =>
          position
            ? showMemberOnCompass(services, member.memberId)
            : services.toasts.showToast(`${label} has no position yet`)
        }
        style={styles.row}
      >
        <View style={offset && { transform: [{ rotate: `${offset.bearingDeg - headingDeg}deg` }] }}>
          <Icon
            name={offset ? 'arrow-up-circle' : 'person-circle'}
            size={ARROW_SIZE}
            color={isInContact ? 'positive' : 'secondaryText'}
          />
        </View>
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="headline" color={textColor} style={styles.leadingText}>
              {label}
            </Text>
            <Figure value={offset?.distance ?? NO_VALUE} color={textColor} />
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="secondaryText" style={styles.leadingText}>
              {age}
            </Text>
            {offset && (
              <Text variant="caption" color={textColor}>
                {[formatBearing(offset.bearingDeg), offset.height].filter(Boolean).join(' · ')}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {position && !isInContact && (
        <View style={styles.lastPosition}>
          <LastPositionRow label={label} position={position} ageMs={positionAgeMs} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  leadingText: { flexGrow: 1, maxWidth: '100%' },
  lastPosition: {
    marginLeft: SPACING.md + ARROW_SIZE + SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
