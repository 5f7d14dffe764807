import ChooseAnother from "./ChooseAnother";
import StepScreen from "./StepScreen";

export default function ConnectingStep({ pairing, session }) {
  return (
    <StepScreen
      busy
      step={1}
      title={`Connecting to ${session.chosen.name}…`}
      message="If your phone asks whether to pair with it, say yes."
      footer={<ChooseAnother pairing={pairing} />}
    />
  );
}
