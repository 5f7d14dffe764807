import ChoiceList from "../../components/ChoiceList";
import { capitalise } from "../../utils/format";
import { ROLE_POWERS } from "../../utils/roleWords";

const OPTIONS = Object.entries(ROLE_POWERS).map(([role, powers]) => ({
  value: role,
  label: capitalise(role),
  detail: powers,
}));

export default function RoleChoice(choice) {
  return <ChoiceList label="Role" options={OPTIONS} {...choice} />;
}
