import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/common';
import { useSignInStore } from '../../data/sign-in';
import { space } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const lastEmail = useSignInStore(({ expired, studio }) =>
    expired ? studio?.owner_email : undefined,
  );
  const [email, setEmail] = useState(lastEmail ?? '');
  const [codeSent, setCodeSent] = useState(false);

  return (
    <Screen>
      <View style={styles.column}>
        {codeSent ? (
          <CodeStep email={email} onChangeEmail={() => setCodeSent(false)} />
        ) : (
          <EmailStep
            email={email}
            onCodeSent={(to) => {
              setEmail(to);
              setCodeSent(true);
            }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // High on the screen, so that the field and its button stay above the keyboard.
  column: { gap: space.md, paddingTop: space.huge * 2, paddingHorizontal: space.sm },
});
