import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Spinner from "../../components/Spinner";
import useDeleteAccount from "./useDeleteAccount";
import useSignOut from "./useSignOut";

const rowFor = ({ run, busy }) => ({
  onPress: run,
  disabled: busy,
  right: busy && <Spinner />,
});

export default function WaysOut() {
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  return (
    <>
      <Notice
        tone="danger"
        message={(deletion.error ?? signOut.error)?.message}
      />
      <Section>
        <Row icon="log-out-outline" label="Sign out" {...rowFor(signOut)} />
        <Row
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          {...rowFor(deletion)}
        />
      </Section>
    </>
  );
}
