import { useState } from "react";
import { View } from "react-native";
import Logo from "../../components/Logo";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import useHasVerticalSpace from "../../hooks/useHasVerticalSpace";
import CodeForm from "./CodeForm";
import EmailForm from "./EmailForm";
import PasswordForm from "./PasswordForm";
import styles from "./SignInScreen.styles";

const STEPS = {
  signIn: { title: "Sign in", Form: PasswordForm },
  signUp: { title: "Sign up", Form: PasswordForm },
  email: { title: "Sign in with a code", Form: EmailForm },
  code: { title: "Check your mail", Form: CodeForm },
};

export default function SignInScreen({ accounts, expiredEmail }) {
  // The address goes along from step to step, so nobody types it twice.
  const [{ step, email }, setProgress] = useState({
    step: "signIn",
    email: expiredEmail ?? "",
  });
  const { title, Form } = STEPS[step];
  const hasVerticalSpace = useHasVerticalSpace();

  return (
    <Screen>
      <View style={styles.brand}>
        {hasVerticalSpace && (
          <View style={styles.logo}>
            <Logo size={84} />
          </View>
        )}
        <Text role="heading" variant="title">
          Gloaming
        </Text>
        <Text tone="secondary" style={styles.motto}>
          See who comes by at dusk.
        </Text>
      </View>
      <View style={styles.form}>
        <Text role="heading" aria-level={2} variant="display">
          {title}
        </Text>
        {Boolean(expiredEmail) && step === "signIn" && (
          <Notice message="You were signed out. Sign in again, and any changes that are waiting will be sent." />
        )}
        <Form
          key={step}
          accounts={accounts}
          step={step}
          email={email}
          onStep={(step, email) => setProgress({ step, email })}
        />
      </View>
    </Screen>
  );
}
