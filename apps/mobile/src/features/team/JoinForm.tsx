import { DisplayNameInputSchema, RoomCodeInputSchema } from '@hiking/team-protocol';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';

interface JoinFormProps {
  /** The code of an invitation link, or an empty string. */
  invitedCode: string;
  onJoin: () => void;
}

/** The Team tab outside a room. The fields come first, so that the keyboard never covers them. */
export function JoinForm({ invitedCode, onJoin }: JoinFormProps): ReactElement {
  const { team } = useServices();
  const [nameText, setNameText] = useState('');
  const [codeText, setCodeText] = useState(invitedCode);
  const [attemptedAction, setAttemptedAction] = useState<'create' | 'join' | null>(null);
  const name = v.safeParse(DisplayNameInputSchema, nameText);
  const code = v.safeParse(RoomCodeInputSchema, codeText);
  const hasCode = codeText !== '';

  function handleCreate(): void {
    setAttemptedAction('create');
    if (!name.success) return;
    onJoin();
    team.createRoom(name.output);
  }

  function handleJoin(): void {
    setAttemptedAction('join');
    if (!name.success || !code.success) return;
    onJoin();
    team.joinRoom(code.output, name.output);
  }

  return (
    <Screen
      isTab
      title="Team"
      footer={
        <ButtonRow>
          <Button
            label="Create room"
            variant={hasCode ? 'secondary' : 'primary'}
            onPress={handleCreate}
          />
          <Button label="Join" variant={hasCode ? 'primary' : 'secondary'} onPress={handleJoin} />
        </ButtonRow>
      }
    >
      <TextField
        label="Display name"
        placeholder="Your first name"
        value={nameText}
        errorMessage={attemptedAction && name.issues?.[0].message}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setNameText}
      />
      <TextField
        label="Room code"
        placeholder="Needed to join"
        value={codeText}
        errorMessage={attemptedAction === 'join' ? code.issues?.[0].message : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        style={hasCode && styles.code}
        onChangeText={setCodeText}
        onSubmitEditing={handleJoin}
      />
      <Section>
        <ListRow
          icon="people-outline"
          title="See each other live"
          subtitle="Anyone with the code sees your position until you leave, even with your screen locked."
        />
        <ListRow
          icon="cellular-outline"
          title="Needs mobile data"
          subtitle="Without signal, your team sees where you last were for 10 minutes."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Nothing is saved"
          subtitle="Positions pass through the team relay, which stores none of them."
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '600', letterSpacing: 3 },
});
